import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { SelectField, TextField } from '../../forms/fields';
import { useTexts } from '../../i18n/language';
import { documentTexts } from './texts';

export function DocumentFields(): ReactElement {
  const t = useTexts(documentTexts);
  return (
    <>
      <TextField name="title" label={t.title} />
      <Columns>
        <SelectField name="type" label={t.type} options={t.types} />
        <TextField name="year" label={t.year} inputMode="numeric" />
      </Columns>
    </>
  );
}
