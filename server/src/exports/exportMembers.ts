import { exportMembers } from '@arengo/contract/exports';
import { spacedCardNumber, standingOn } from '@arengo/contract/membership';
import { currentYear } from '../membership/isMember';
import { today } from '../membership/today';
import { pageOfMemberships, type MemberRow } from '../people/listMemberships';
import { route } from '../platform/http/route';
import { sendSpreadsheet, type Column } from './spreadsheet';

/** A + would start a formula, and bare digits would lose their leading zeros as a number. */
function phoneAsText(phone: string): string {
  return phone
    .replace(/^\+/, '00')
    .replace(/^(0039)?(\d{3})/, '$1 $2 ')
    .trim();
}

const columnsOn = (day: string): Column<MemberRow>[] => [
  {
    en: 'Card number',
    it: 'Numero di tessera',
    cell: (row) => spacedCardNumber(row.card_number),
  },
  { en: 'Last name', it: 'Cognome', cell: ({ holder }) => holder.last_name },
  { en: 'First name', it: 'Nome', cell: ({ holder }) => holder.first_name },
  { en: 'Email', it: 'Email', cell: ({ holder }) => holder.email },
  {
    en: 'Phone',
    it: 'Telefono',
    cell: ({ holder }) => holder.phone && phoneAsText(holder.phone),
  },
  {
    en: 'Date of birth',
    it: 'Data di nascita',
    cell: ({ holder }) => holder.birth_date,
  },
  { en: 'City', it: 'Città', cell: ({ holder }) => holder.city },
  {
    en: 'Tax code',
    it: 'Codice fiscale',
    cell: ({ holder }) => holder.tax_code,
  },
  { en: 'Year', it: 'Anno', cell: (row) => String(row.year) },
  {
    en: 'Status',
    it: 'Stato',
    cell: (row, names) => names.membership[standingOn(row, day)],
  },
  { en: 'Fee (EUR)', it: 'Quota (EUR)', cell: (row) => row.fee_cents },
  { en: 'Paid on', it: 'Pagata il', cell: (row) => row.paid_at },
  {
    en: 'Marketing consent',
    it: 'Consenso al marketing',
    cell: ({ holder }) => holder.marketing_consent,
  },
];

export const exportMembersRoute = route(exportMembers, (context, call) => {
  const { show, year = currentYear(context) } = call.query;
  return sendSpreadsheet(context, call, {
    about: { list: 'members', year },
    columns: columnsOn(today(context)),
    readPage: (page) => pageOfMemberships(context, { show, year, ...page }),
  });
});
