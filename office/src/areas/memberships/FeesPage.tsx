import { saying } from '@arengo/contract/core';
import {
  feeSchema,
  listFees,
  setFee,
  type Fee,
} from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { IoPricetagOutline } from 'react-icons/io5';
import { z } from 'zod';
import { useRead, useWrite } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Columns } from '../../components/Columns';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { Card } from '../../components/Panel';
import { SheetButton } from '../../components/Sheet';
import { EmptyState, Loaded } from '../../components/states';
import { MoneyField, SelectField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { typedEuros } from '../../forms/typedValues';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat, useThisYear } from '../../layout/OfficeContext';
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

function FeeSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTexts(membershipTexts);
  const common = useTexts(commonTexts);
  const thisYear = useThisYear();
  const write = useWrite();
  const form = useSchemaForm(feeForm, {
    year: String(thisYear),
    fee_cents: '',
  });
  const years = Object.fromEntries(
    [thisYear, thisYear + 1].map((year) => [year, String(year)]),
  );
  return (
    <FormSheet
      title={t.setFee}
      submit={common.save}
      done={t.feeSet}
      form={form}
      onSubmit={({ year, ...body }) =>
        write(setFee, { params: { year }, body })
      }
      onClose={onClose}
    >
      <Columns>
        <SelectField name="year" label={t.fromYear} options={years} />
        <MoneyField name="fee_cents" label={t.fee} />
      </Columns>
    </FormSheet>
  );
}

function FeeTable({ fees }: { fees: Fee[] }): ReactElement {
  const t = useTexts(membershipTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const thisYear = useThisYear();
  if (fees.length === 0)
    return (
      <Card>
        <EmptyState
          icon={IoPricetagOutline}
          title={t.noFee}
          hint={t.noFeeHint}
        />
      </Card>
    );

  const rows = fees.map((fee) => ({ ...fee, id: fee.year }));
  const inForce = fees.find(({ year }) => year <= thisYear);
  function badge({ year }: Fee): ReactElement {
    if (year === inForce?.year) return <Badge tone="good">{t.inForce}</Badge>;
    return year > thisYear ? (
      <Badge tone="info">{t.planned}</Badge>
    ) : (
      <Badge tone="plain">{t.past}</Badge>
    );
  }
  return (
    <DataTable
      label={t.fees}
      items={rows}
      columns={[
        {
          heading: t.fromYear,
          onPhone: 'named',
          cell: ({ year }) => <b>{year}</b>,
        },
        { heading: common.status, cell: badge },
        {
          heading: t.fee,
          onPhone: 'beside',
          align: 'right',
          cell: (fee) => <b>{format.money(fee.fee_cents)}</b>,
        },
      ]}
    />
  );
}

export function FeesPage(): ReactElement {
  const t = useTexts(membershipTexts);
  const query = useRead(listFees, {});
  return (
    <Page
      title={t.fees}
      hint={t.feesHint}
      back={{ to: '/memberships', label: t.area }}
      actions={
        <SheetButton
          color="primary"
          sheet={(close) => <FeeSheet onClose={close} />}
        >
          {t.setFee}
        </SheetButton>
      }
      narrow
    >
      <Loaded query={query}>{({ items }) => <FeeTable fees={items} />}</Loaded>
    </Page>
  );
}
