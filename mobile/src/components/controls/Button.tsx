import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  CONTROL_HEIGHT,
  radius,
  spacing,
  TOUCH_TARGET,
  type ColorName,
} from '../../constants';
import { useBusy } from '../../hooks/useBusy';
import { useIsOnline } from '../../hooks/useConnection';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

type Variant =
  'primary' | 'soft' | 'danger' | 'dangerSoft' | 'white' | 'outline';

const VARIANTS: Record<
  Variant,
  { ground: ColorName; ink: ColorName; line?: ColorName; note?: ColorName }
> = {
  primary: { ground: 'primary', ink: 'white' },
  soft: { ground: 'infoTint', ink: 'primary' },
  danger: { ground: 'bad', ink: 'white' },
  dangerSoft: { ground: 'badTint', ink: 'bad' },
  white: { ground: 'white', ink: 'black', note: 'onDarkSoft' },
  outline: {
    ground: 'transparent',
    ink: 'white',
    line: 'onDarkLine',
    note: 'onDarkSoft',
  },
};

interface Props {
  label: string;
  /** If it returns a promise the button is busy until that settles, and shows its failure. */
  onPress: () => unknown;
  /** `white` and `outline` are for dark grounds. */
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so offline it is disabled and says why. */
  write?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  write = false,
  compact,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [press, isRunning] = useBusy(onPress);
  const lacksConnection = !useIsOnline() && write;
  const isBusy = busy || isRunning;
  const isUnavailable = disabled || lacksConnection;
  const {
    ground,
    ink,
    line = 'transparent',
    note = 'muted',
  } = VARIANTS[variant];

  return (
    <View style={[styles.holder, style]}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isUnavailable || isBusy}
        onPress={press}
        style={[
          styles.button,
          compact && styles.compact,
          { backgroundColor: colors[ground], borderColor: colors[line] },
          isUnavailable && styles.unavailable,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} color={ink} />
        )}
        <Text
          variant={compact ? 'smallStrong' : 'bodyStrong'}
          color={ink}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {lacksConnection && (
        <Text variant="caption" color={note} centered>
          {t('common.offline.needsConnection')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { gap: spacing.xs },
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.large,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
