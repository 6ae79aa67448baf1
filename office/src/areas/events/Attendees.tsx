import { fullName } from '@arengo/contract/accounts';
import { exportAttendees } from '@arengo/contract/exports';
import {
  STATUS_NAMES,
  listAttendees,
  type Attendee,
} from '@arengo/contract/people';
import { ticketReference, type TicketStatus } from '@arengo/contract/tickets';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { IoTicketOutline } from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Chips, useChoice } from '../../components/Chips';
import { DataTable, type Column } from '../../components/DataTable';
import { ExportButton } from '../../components/ExportButton';
import { Paged } from '../../components/Paged';
import { PersonName } from '../../components/PersonName';
import { Row } from '../../components/Row';
import { SearchBox, useSearch } from '../../components/SearchBox';
import { EmptyState } from '../../components/states';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import type { Tone } from '../../theme/tokens';
import type { EventProps } from './eventParts';
import { eventTexts } from './texts';

const TONES: Record<TicketStatus, Tone> = {
  pending_payment: 'warn',
  valid: 'info',
  checked_in: 'good',
  cancelled: 'plain',
  refunded: 'plain',
};

export function Attendees({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const common = useTexts(commonTexts);
  const names = useTexts(STATUS_NAMES);
  const format = useFormat();
  const show = useChoice(
    'show',
    event.status === 'cancelled'
      ? ['cancelled']
      : ['booked', 'checked_in', 'cancelled'],
  );
  const search = useSearch(`attendees.${event.id}`);
  const input = {
    params: { id: event.id },
    query: { show: show.value, q: search.text },
  };
  const list = usePagedList(listAttendees, input);

  const columns: Column<Attendee>[] = [
    {
      heading: t.name,
      cell: (attendee) => (
        <PersonName id={attendee.user_id} name={fullName(attendee)} />
      ),
    },
    {
      heading: t.ticket,
      onPhone: 'named',
      cell: ({ id }) => ticketReference(id),
    },
    {
      heading: t.bookedOn,
      minor: true,
      cell: ({ booked_at }) =>
        booked_at && format.instant(booked_at, 'fullTime'),
    },
    {
      heading: common.status,
      onPhone: 'beside',
      cell: ({ status, checked_in_at }) => (
        <Badge tone={TONES[status]}>
          {names.ticket[status]}
          {status === 'checked_in' &&
            checked_in_at &&
            ` · ${format.instant(checked_in_at, 'time')}`}
        </Badge>
      ),
    },
  ];

  return (
    <Stack spacing={2}>
      <Row wrap>
        <Chips choice={show} names={t.attendance} />
        <SearchBox label={t.searchAttendees} search={search} />
        <ExportButton
          endpoint={exportAttendees}
          input={input}
          name={`${t.attendeesFile} ${event.title}`}
        />
      </Row>
      <Paged
        list={list}
        searched={search.text}
        empty={
          <EmptyState
            icon={IoTicketOutline}
            title={t.noAttendees}
            hint={t.noAttendeesHint}
          />
        }
      >
        {(attendees) => (
          <DataTable
            label={t.tabs.attendees}
            items={attendees}
            columns={columns}
          />
        )}
      </Paged>
    </Stack>
  );
}
