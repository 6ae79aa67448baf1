import { problems, saying } from '@arengo/contract/core';
import {
  feeSchema,
  listFees,
  setFee,
  type Fee,
} from '@arengo/contract/membership';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { isProblem } from '../../api/ApiError';
import { call } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { Columns } from '../../components/Columns';
import { MoneyField, SelectField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { eurosAsTyped, typedEuros } from '../../forms/typedValues';
import { showFailure, useSchemaForm } from '../../forms/useSchemaForm';
import { commonTexts } from '../../i18n/commonTexts';
import { useLanguage, useTexts } from '../../i18n/language';
import { useThisYear } from '../../layout/OfficeContext';
import { membershipTexts } from './texts';

const feeForm = z.object({
  year: z.string().transform(Number),
  // The contract's own message would speak of cents.
  fee_cents: typedEuros.refine(
    (cents) => feeSchema.shape.fee_cents.safeParse(cents).success,
    saying({
      en: 'The fee must be more than zero.',
      it: 'La quota deve essere maggiore di zero.',
    }),
  ),
});

const centsIn = (fees: Fee[], year: number): number | null =>
  fees.find((fee) => fee.year === year)?.fee_cents ?? null;

export function FeeSheet({
  fees,
  onClose,
}: {
  fees: Fee[];
  onClose(): void;
}): ReactElement {
  const t = useTexts(membershipTexts);
  const common = useTexts(commonTexts);
  const thisYear = useThisYear();
  const language = useLanguage();
  const write = useWrite();
  const [seen, setSeen] = useState(fees);
  const [theirs, setTheirs] = useState<{ fee_cents: string }>();
  const form = useSchemaForm(feeForm, {
    year: String(thisYear),
    fee_cents: '',
  });
  const years = Object.fromEntries(
    [thisYear, thisYear + 1].map((year) => [year, String(year)]),
  );

  function showTheirFee({ items }: { items: Fee[] }): void {
    setSeen(items);
    const cents = centsIn(items, Number(form.getValues('year'))) ?? 0;
    setTheirs({ fee_cents: eurosAsTyped(cents, language) });
  }

  async function explain(failure: Error): Promise<void> {
    if (isProblem(failure, problems.edited_meanwhile))
      await call(listFees, {}).then(showTheirFee, explain);
    else showFailure(form, failure);
  }

  return (
    <FormSheet
      title={t.setFee}
      submit={common.save}
      done={t.feeSet}
      form={form}
      theirs={theirs}
      onSubmit={({ year, fee_cents }) =>
        write(setFee, {
          params: { year },
          body: { fee_cents, replaces_cents: centsIn(seen, year) },
        })
      }
      onFailure={explain}
      onClose={onClose}
    >
      <Columns>
        <SelectField name="year" label={t.fromYear} options={years} />
        <MoneyField name="fee_cents" label={t.fee} />
      </Columns>
    </FormSheet>
  );
}
