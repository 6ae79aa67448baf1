import { listFees, type Fee } from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { IoPricetagOutline } from 'react-icons/io5';
import { useRead } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { Card } from '../../components/Panel';
import { SheetButton } from '../../components/Sheet';
import { EmptyState, Loaded } from '../../components/states';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat, useThisYear } from '../../layout/OfficeContext';
import { FeeSheet } from './FeeSheet';
import { membershipTexts } from './texts';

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
        query.data && (
          <SheetButton
            color="primary"
            sheet={(close) => (
              <FeeSheet fees={query.data.items} onClose={close} />
            )}
          >
            {t.setFee}
          </SheetButton>
        )
      }
      narrow
    >
      <Loaded query={query}>{({ items }) => <FeeTable fees={items} />}</Loaded>
    </Page>
  );
}
