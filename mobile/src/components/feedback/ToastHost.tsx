import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadows, spacing } from '../../constants';
import { FooterOffsetContext } from '../../context/FooterOffsetContext';
import type { ToastOptions } from '../../helpers/toast';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

// Greater than the tab bar's height.
const MIN_BOTTOM_OFFSET = 88;

function renderToast(
  { text1, props, isVisible, hide }: ToastConfigParams<ToastOptions>,
  marginBottom: number,
): ReactElement | null {
  // The library only slides a toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const { detail, icon = 'checkmark-circle', isError, onPress } = props;
  return (
    <View role="alert" style={[styles.container, { marginBottom }]}>
      <Touchable
        onPress={() => {
          hide();
          onPress?.();
        }}
        style={[styles.toast, isError && styles.error]}
      >
        <Icon name={icon} color="white" />
        <View style={styles.text}>
          <Text variant="smallStrong" color="white">
            {text1}
          </Text>
          {detail ? (
            <Text variant="small" color="white" numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="white" />}
      </Touchable>
    </View>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardHeight();
  const [footerOffset, setFooterOffset] = useState(0);
  // The library reads bottomOffset only in show(), so a margin is used to move a visible toast.
  const marginBottom =
    keyboardHeight +
    Math.max(bottom + MIN_BOTTOM_OFFSET, footerOffset + spacing.sm);
  return (
    <FooterOffsetContext value={setFooterOffset}>
      {children}
      <Toast
        type="arengo"
        config={{ arengo: (params) => renderToast(params, marginBottom) }}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </FooterOffsetContext>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.badge,
    backgroundColor: colors.notice,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: colors.bad },
  text: { flex: 1 },
});
