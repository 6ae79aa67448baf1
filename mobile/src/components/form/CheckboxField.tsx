import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { Field, type BoundProps } from './Field';

export function CheckboxField<Values extends FieldValues, Tidied>({
  control,
  name,
  label,
  hint,
}: BoundProps<Values, Tidied>): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const isChecked = Boolean(field.value);
  const emptyColor = error ? 'bad' : 'muted';
  return (
    <Field hint={hint} error={error?.message}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : emptyColor}
        />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
