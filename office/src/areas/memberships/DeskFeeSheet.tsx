import { fullName } from '@arengo/contract/accounts';
import {
  memberDetailsSchema,
  recordDeskFee,
  type Offer,
} from '@arengo/contract/membership';
import type { Person } from '@arengo/contract/people';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useWrite } from '../../api/hooks';
import { SelectField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import {
  MemberDetailsFields,
  memberDetailsAsTyped,
} from '../people/MemberDetailsFields';
import { membershipTexts } from './texts';

const deskFeeForm = memberDetailsSchema.extend({
  year: z.string().transform(Number),
});

interface DeskFeeSheetProps {
  person: Person;
  offers: Offer[];
  onClose(): void;
}

export function DeskFeeSheet({
  person,
  offers,
  onClose,
}: DeskFeeSheetProps): ReactElement {
  const t = useTexts(membershipTexts);
  const format = useFormat();
  const write = useWrite();
  const form = useSchemaForm(deskFeeForm, {
    ...memberDetailsAsTyped(person),
    year: String(offers[0]?.year),
  });
  const years = Object.fromEntries(
    offers.map(({ year, fee_cents }) => [
      year,
      `${year} · ${format.money(fee_cents)}`,
    ]),
  );
  return (
    <FormSheet
      title={t.record}
      hint={t.recordHint(fullName(person))}
      submit={t.record}
      done={t.recorded}
      form={form}
      onSubmit={(body) =>
        write(recordDeskFee, { params: { id: person.id }, body })
      }
      onClose={onClose}
    >
      <SelectField name="year" label={t.year} options={years} />
      <MemberDetailsFields />
    </FormSheet>
  );
}
