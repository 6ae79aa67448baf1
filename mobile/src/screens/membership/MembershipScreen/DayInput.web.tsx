import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inputStyles, Text } from '../../../components';
import { colors, TOUCH_TARGET, typography } from '../../../constants';
import { useFormat } from '../../../hooks/useFormat';
import type { DayInputProps } from './DayInput';

const BARE_INPUT: CSSProperties = {
  flex: 1,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

export function DayInput({
  label,
  value,
  earliest,
  latest,
  isInvalid,
  onChange,
}: DayInputProps): ReactElement {
  const format = useFormat();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      <input
        type="date"
        autoComplete="bday"
        aria-label={label}
        aria-invalid={isInvalid}
        min={earliest}
        max={latest}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={BARE_INPUT}
      />
      {/* The browser orders day and month its own way, so the date is read back in words. */}
      {value && !isFocused ? (
        <View aria-hidden style={styles.words}>
          <Text>{format.day(value)}</Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    position: 'absolute',
    top: 0,
    right: TOUCH_TARGET,
    bottom: 0,
    left: inputStyles.box.paddingHorizontal,
    justifyContent: 'center',
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
});
