import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../controls/Choice';
import { Select } from '../controls/Select';
import { Field, inputStyles, type BoundProps } from './Field';

interface Props<Values extends FieldValues, Tidied> extends BoundProps<
  Values,
  Tidied
> {
  options: readonly Option<unknown>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Tidied>({
  control,
  name,
  hint,
  ...select
}: Props<Values, Tidied>): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={select.label} hint={hint} error={error?.message}>
      <Select
        {...select}
        variant="body"
        value={field.value}
        onChange={field.onChange}
        style={[inputStyles.box, error && inputStyles.invalid]}
      />
    </Field>
  );
}
