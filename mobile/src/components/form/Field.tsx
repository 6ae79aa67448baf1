import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, CONTROL_HEIGHT, radius, spacing } from '../../constants';
import { Text } from '../basics/Text';

/** The props of an input that is bound to a form. */
export interface BoundProps<Values extends FieldValues, Tidied> {
  control: Control<Values, unknown, Tidied>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  /** At the right, under the input. */
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: Props): ReactElement {
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      {note || counter ? (
        <View style={styles.below}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="small"
            color={error ? 'bad' : 'muted'}
            style={styles.note}
          >
            {note}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
  // An outline thickens the border without moving the text.
  focused: {
    borderColor: colors.violet,
    outlineColor: colors.violet,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.bad,
    outlineColor: colors.bad,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  below: { flexDirection: 'row', gap: spacing.md },
  note: { flex: 1 },
});
