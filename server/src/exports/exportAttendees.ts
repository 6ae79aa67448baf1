import { ADMINS, rolesAllow } from '@arengo/contract/core';
import { exportAttendees } from '@arengo/contract/exports';
import { ticketReference } from '@arengo/contract/tickets';
import { findEvent } from '../events/findEvent';
import { pageOfAttendees, type AttendeeRow } from '../people/listAttendees';
import { route } from '../platform/http/route';
import { sendSpreadsheet, type Column } from './spreadsheet';

const COLUMNS: Column<AttendeeRow>[] = [
  { en: 'Last name', it: 'Cognome', cell: (row) => row.last_name },
  { en: 'First name', it: 'Nome', cell: (row) => row.first_name },
  // Without the #, a reference such as 0012E4 is read as a number.
  {
    en: 'Ticket',
    it: 'Biglietto',
    cell: (row) => `#${ticketReference(row.id)}`,
  },
  { en: 'Status', it: 'Stato', cell: (row, names) => names.ticket[row.status] },
  { en: 'Price (EUR)', it: 'Prezzo (EUR)', cell: (row) => row.price_cents },
  { en: 'Booked on', it: 'Prenotato il', cell: (row) => row.booked_at },
  { en: 'Checked in', it: 'Ingresso', cell: (row) => row.checked_in_at },
];
const EMAIL: Column<AttendeeRow> = {
  en: 'Email',
  it: 'Email',
  cell: (row) => row.email,
};

export const exportAttendeesRoute = route(
  exportAttendees,
  async (context, call) => {
    const event = await findEvent(context.db, call.params.id);
    return sendSpreadsheet(context, call, {
      about: { list: 'attendees', event: event.title },
      columns: rolesAllow(call.caller.roles, ADMINS)
        ? [...COLUMNS, EMAIL]
        : COLUMNS,
      readPage: (page) =>
        pageOfAttendees(context.db, event.id, { ...call.query, ...page }),
    });
  },
);
