import { ADMINS, EDITORS, defineEndpoint, idParams } from '../core';
import { attendeeFilter, membershipFilter, paymentFilter } from '../people';

/** Headings, separator and decimal mark follow Accept-Language. */
const CSV = 'text/csv; charset=utf-8';

export const exportMembers = defineEndpoint({
  method: 'GET',
  path: '/admin/memberships.csv',
  summary: 'One year’s members, for a spreadsheet',
  access: ADMINS,
  query: membershipFilter,
  produces: CSV,
});

export const exportAttendees = defineEndpoint({
  method: 'GET',
  path: '/admin/events/:id/attendees.csv',
  summary:
    'An event’s attendees, for a spreadsheet; only an admin’s has e-mail addresses',
  access: EDITORS,
  params: idParams,
  query: attendeeFilter,
  produces: CSV,
});

export const exportPayments = defineEndpoint({
  method: 'GET',
  path: '/admin/payments.csv',
  summary: 'Payments, for a spreadsheet',
  access: ADMINS,
  query: paymentFilter,
  produces: CSV,
});
