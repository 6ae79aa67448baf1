import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import {
  colors,
  radius,
  shadows,
  spacing,
  TOUCH_TARGET,
  typography,
  type TextVariant,
} from '../../constants';
import { nameDialogAround } from '../../helpers/nameDialogAround';
import { useVoiceOver } from '../../hooks/useVoiceOver';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Choice } from './Choice';
import { SheetSelect } from './SheetSelect';

interface Props<Value> extends Choice<Value> {
  placeholder?: string;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

// The library's own touchables take the focus but have no role to give.
const AS_BUTTON = { role: 'button', tabIndex: -1 } as const;

/** A dropdown. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
  variant = 'label',
  style,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const hasVoiceOver = useVoiceOver();
  // The library writes into its items, and takes a null value for no choice.
  const items = useMemo(
    () => options.map((option) => ({ ...option, key: String(option.value) })),
    [options],
  );
  const chosen = items.find((item) => item.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.form.choose');
  const name = `${label}: ${shown}`;
  const text = [typography[variant], styles.text];

  // The library wraps its menu in one touchable, inside which VoiceOver reaches no option.
  if (hasVoiceOver)
    return (
      <SheetSelect
        {...{ label, options, value, onChange, shown, variant }}
        style={[styles.box, style]}
      />
    );

  return (
    <Dropdown
      data={items}
      labelField="label"
      valueField="key"
      value={chosen?.key}
      onChange={(item: (typeof items)[number]) => onChange(item.value)}
      accessibilityLabel={name}
      placeholder={shown}
      autoScroll={false}
      inverted={false}
      activeColor={colors.infoTint}
      style={[styles.box, style]}
      containerStyle={styles.menu}
      selectedTextStyle={text}
      placeholderStyle={[text, styles.placeholder]}
      selectedTextProps={{
        ...AS_BUTTON,
        'aria-label': name,
        numberOfLines: 1,
        maxFontSizeMultiplier: 2,
      }}
      renderRightIcon={(isOpen) => (
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="text"
        />
      )}
      renderItem={(item: (typeof items)[number], isChosen) => (
        <View
          {...AS_BUTTON}
          ref={(view) => nameDialogAround(view, label)}
          style={styles.item}
        >
          <Text
            variant={variant}
            color={isChosen ? 'primary' : 'text'}
            style={styles.itemLabel}
          >
            {item.label}
          </Text>
          {isChosen && <Icon name="checkmark" size={18} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
  // The padding is on the text, since only that part of the box takes taps.
  text: { paddingVertical: 13, color: colors.text, textAlign: 'left' },
  placeholder: { color: colors.muted },
  menu: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    boxShadow: shadows.raised,
    // The library adds Android's status bar, which an edge-to-edge window has counted already.
    top: -(StatusBar.currentHeight ?? 0),
  },
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  itemLabel: { flex: 1 },
});
