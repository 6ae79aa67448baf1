import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { colors, radius, spacing } from '../../constants';
import { useIsOnline } from '../../hooks/useConnection';
import { usePrivatePicture } from '../../hooks/usePrivatePicture';

interface Props {
  path: string;
  /** Given its ratio the picture shows whole; without it, cut to a wide strip. */
  ratio?: number | null;
}

const RATIOS = { tallest: 0.7, strip: 2, widest: 3 };

export function ThreadPicture(props: Props): ReactElement {
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState({ isOnline, hasFailed: false });
  // A picture that failed gets another try when the connection changes.
  if (attempt.isOnline !== isOnline) setAttempt({ isOnline, hasFailed: false });
  const { t } = useTranslation();
  const aspectRatio = Math.min(
    Math.max(props.ratio ?? RATIOS.strip, RATIOS.tallest),
    RATIOS.widest,
  );

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon name="image-outline" size={28} color="muted" />
      {attempt.hasFailed ? (
        <Text variant="small" color="muted">
          {t('community.pictureFailed')}
        </Text>
      ) : (
        <PrivateImage
          {...props}
          onError={() => setAttempt({ isOnline, hasFailed: true })}
        />
      )}
    </View>
  );
}

function PrivateImage({
  path,
  ratio,
  onError,
}: Props & { onError: () => void }): ReactElement | undefined {
  const { t } = useTranslation();
  const source = usePrivatePicture(path, onError);
  return (
    source && (
      <Image
        accessible
        aria-label={t('community.picture')}
        source={source}
        resizeMode={ratio ? 'contain' : 'cover'}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
});
