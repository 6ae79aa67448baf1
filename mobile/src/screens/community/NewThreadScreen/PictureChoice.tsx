import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components';
import { colors, radius, spacing } from '../../../constants';
import { pickPicture } from '../../../helpers/pickPicture';
import type { LocalFile } from '../../../services/HttpTransport';

interface Props {
  value: LocalFile | null;
  onChange: (picture: LocalFile | null) => void;
  disabled: boolean;
}

export function PictureChoice({
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (!value) {
    return (
      <Button
        variant="soft"
        icon="image-outline"
        label={t('community.newThread.addPicture')}
        disabled={disabled}
        onPress={async () => onChange(await pickPicture())}
      />
    );
  }
  return (
    <View>
      <Image
        accessible
        aria-label={t('community.picture')}
        source={{ uri: value.uri }}
        style={styles.preview}
      />
      <View style={styles.remove}>
        <IconButton
          icon="close"
          label={t('community.newThread.removePicture')}
          disabled={disabled}
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: 2,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
  remove: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
