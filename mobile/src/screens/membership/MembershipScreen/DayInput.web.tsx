import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { inputStyles } from '../../../components';
import { colors, typography } from '../../../constants';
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
    </View>
  );
}
