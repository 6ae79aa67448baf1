import type { memberDetailsSchema } from '@arengo/contract/membership';
import type { Person } from '@arengo/contract/people';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Columns } from '../../components/Columns';
import { DayField, TextField } from '../../forms/fields';
import { useTexts } from '../../i18n/language';
import { peopleTexts } from './texts';

export function memberDetailsAsTyped(
  person: Person,
): z.input<typeof memberDetailsSchema> {
  return {
    birth_date: person.birth_date ?? '',
    tax_code: person.tax_code ?? '',
    city: person.city ?? '',
    phone: person.phone ?? '',
  };
}

export function MemberDetailsFields(): ReactElement {
  const { fields } = useTexts(peopleTexts);
  return (
    <Columns>
      <DayField name="birth_date" label={fields.birth_date} />
      <TextField name="tax_code" label={fields.tax_code} />
      <TextField name="city" label={fields.city} />
      <TextField name="phone" label={fields.phone} type="tel" />
    </Columns>
  );
}
