import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadows, spacing } from '../../constants';
import type { ToastOptions } from '../../helpers/toast';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

// Clears the tab bar, and a screen's footer.
const BOTTOM_CLEARANCE = 88;

function drawToast({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  // The library only slides a toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const { detail, icon = 'checkmark-circle', isError, onPress } = props;
  return (
    <View role="alert" style={styles.holder}>
      <Touchable
        onPress={() => {
          hide();
          onPress?.();
        }}
        style={[styles.toast, isError && styles.error]}
      >
        <Icon name={icon} color="white" />
        <View style={styles.words}>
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

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library makes way for the keyboard on iOS only.
  const keyboard = useKeyboardHeight();
  return (
    <Toast
      type="arengo"
      config={{ arengo: drawToast }}
      position="bottom"
      bottomOffset={keyboard + bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  holder: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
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
  words: { flex: 1 },
});
