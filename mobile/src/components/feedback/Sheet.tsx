import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../constants';
import { useEased } from '../../hooks/useEased';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { FieldScrollView } from '../frame/FieldScrollView';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = 120;

export function Sheet({ visible, ...props }: Props): ReactElement | null {
  // Gone at once when closed: iOS won't present another sheet over one that is still leaving.
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  footer,
  children,
}: Omit<Props, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useEased(0, RISE);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: bottom + spacing.lg, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.head}>
            <Text
              role="heading"
              variant="heading"
              color="primary"
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <FieldScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </FieldScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: top + spacing.xxl }]}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the focus starts in the sheet and not on the space above it.
  scrim: {
    flex: 1,
    flexDirection: 'column-reverse',
    backgroundColor: colors.scrim,
  },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.page,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingLeft: 20,
    paddingRight: 10,
  },
  title: { flex: 1, paddingVertical: 9 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.lg },
});
