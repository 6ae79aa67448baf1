import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing, TOUCH_TARGET, typography } from '../../constants';
import { CharacterCounter } from './CharacterCounter';
import { Field, inputStyles, type BoundProps } from './Field';

export interface TextFieldProps<Values extends FieldValues, Tidied>
  extends
    BoundProps<Values, Tidied>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  /** Shows a counter. Longer text is never cut: the form's rules refuse it. */
  limit?: number;
  /** An icon button inside the input's right end. */
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues, Tidied>({
  control,
  name,
  label,
  hint,
  limit,
  accessory,
  style,
  ...input
}: TextFieldProps<Values, Tidied>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setFocused] = useState(false);
  const text: string = value ?? '';

  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      counter={limit ? <CharacterCounter text={text} limit={limit} /> : null}
    >
      <View>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error?.message ?? hint}
          value={text}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.muted}
          style={[
            inputStyles.box,
            styles.input,
            input.multiline && styles.multiline,
            accessory !== undefined && styles.beforeAccessory,
            isFocused && inputStyles.focused,
            error && inputStyles.invalid,
            style,
          ]}
          {...input}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Field>
  );
}

const { fontFamily, fontSize, lineHeight } = typography.body;

const styles = StyleSheet.create({
  // A line height would push a single line off centre on iOS.
  input: { fontFamily, fontSize, color: colors.text },
  multiline: {
    minHeight: 132,
    maxHeight: 220,
    paddingVertical: spacing.md,
    lineHeight,
    textAlignVertical: 'top',
  },
  beforeAccessory: { paddingRight: TOUCH_TARGET + spacing.sm },
  accessory: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    bottom: 0,
    justifyContent: 'center',
  },
});
