import { fullName } from '@arengo/contract/accounts';
import { exportMembers } from '@arengo/contract/exports';
import {
  membershipYearSchema,
  spacedCardNumber,
} from '@arengo/contract/membership';
import {
  listMemberships,
  type ListedMembership,
} from '@arengo/contract/people';
import { Button, IconButton, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useStore } from 'react-admin';
import {
  IoCardOutline,
  IoChevronBack,
  IoChevronForward,
  IoPricetagOutline,
} from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { usePagedList } from '../../api/hooks';
import { Chips, useChoice } from '../../components/Chips';
import { DataTable, type Column } from '../../components/DataTable';
import { ExportButton } from '../../components/ExportButton';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { PersonName, personLink } from '../../components/PersonName';
import { Row } from '../../components/Row';
import { EmptyState } from '../../components/states';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat, useThisYear } from '../../layout/OfficeContext';
import { StandingBadge } from './StandingBadge';
import { membershipTexts } from './texts';

export function MembershipsPage(): ReactElement {
  const t = useTexts(membershipTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const thisYear = useThisYear();
  const [year, setYear] = useStore('memberships.year', thisYear);
  const show = useChoice('show', ['paid', 'unpaid', 'revoked']);
  const input = { query: { year, show: show.value } };
  const list = usePagedList(listMemberships, input);

  const columns: Column<ListedMembership>[] = [
    {
      heading: t.member,
      cell: (held) => <PersonName id={held.user_id} name={fullName(held)} />,
    },
    {
      heading: t.card,
      onPhone: 'named',
      cell: (held) => spacedCardNumber(held.card_number),
    },
    {
      heading: t.paidOn,
      minor: true,
      cell: ({ paid_at }) => paid_at && format.instant(paid_at, 'fullShort'),
    },
    {
      heading: common.status,
      onPhone: 'beside',
      cell: (held) => <StandingBadge membership={held} />,
    },
    {
      heading: t.fee,
      onPhone: 'beside',
      align: 'right',
      cell: (held) => format.money(held.fee_cents),
    },
  ];

  return (
    <Page
      title={t.area}
      hint={t.hint}
      actions={
        <>
          <Button
            component={Link}
            to="/memberships/fees"
            color="secondary"
            startIcon={<IoPricetagOutline aria-hidden />}
          >
            {t.fees}
          </Button>
          <ExportButton
            endpoint={exportMembers}
            input={input}
            name={`${t.file} ${year}`}
          />
        </>
      }
    >
      <Row justify="space-between" wrap>
        <Chips choice={show} names={t.show} />
        <Row role="group" aria-label={t.year} spacing={0.5}>
          <IconButton
            color="primary"
            aria-label={t.yearBefore}
            disabled={year === membershipYearSchema.minValue}
            onClick={() => setYear(year - 1)}
          >
            <IoChevronBack />
          </IconButton>
          <Typography
            variant="h2"
            component="p"
            color="primary"
            aria-live="polite"
          >
            {year}
          </Typography>
          <IconButton
            color="primary"
            aria-label={t.yearAfter}
            disabled={year > thisYear}
            onClick={() => setYear(year + 1)}
          >
            <IoChevronForward />
          </IconButton>
        </Row>
      </Row>
      <Paged
        list={list}
        empty={
          <EmptyState
            icon={IoCardOutline}
            title={t.none(year)}
            hint={t.noneHint}
          />
        }
      >
        {(items) => (
          <DataTable
            label={t.area}
            items={items}
            columns={columns}
            linkOf={(held) => personLink(held.user_id)}
          />
        )}
      </Paged>
    </Page>
  );
}
