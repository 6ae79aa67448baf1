import { fullName } from '@arengo/contract/accounts';
import {
  listAuditEntries,
  type AuditAction,
  type AuditEntry,
} from '@arengo/contract/audit';
import type { NamedPerson } from '@arengo/contract/people';
import type { ReactElement, ReactNode } from 'react';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { DataTable, type Column } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { PersonName } from '../../components/PersonName';
import { EmptyState } from '../../components/states';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { EntryDetails } from './EntryDetails';
import { auditTexts } from './texts';

const ABOUT_NOBODY: AuditAction[] = [
  'fee_set',
  'movement_changed',
  'list_exported',
];

export function AuditPage(): ReactElement {
  const t = useTexts(auditTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const list = usePagedList(listAuditEntries, { query: {} });
  const nameOf = (person: NamedPerson | null): ReactNode =>
    person ? (
      <PersonName id={person.id} name={fullName(person)} />
    ) : (
      common.deletedUser
    );

  const columns: Column<AuditEntry>[] = [
    {
      heading: t.what,
      cell: ({ action, details }) => (
        <>
          <b>{t.actions[action]}</b>
          <EntryDetails details={details} />
        </>
      ),
    },
    { heading: t.who, onPhone: 'named', cell: ({ actor }) => nameOf(actor) },
    {
      heading: t.whose,
      onPhone: 'named',
      cell: ({ action, subject }) =>
        !ABOUT_NOBODY.includes(action) && nameOf(subject),
    },
    { heading: t.when, cell: ({ at }) => format.instant(at, 'fullTime') },
  ];

  return (
    <Page title={t.area} hint={t.hint}>
      <Paged
        list={list}
        empty={
          <EmptyState
            icon={IoShieldCheckmarkOutline}
            title={t.none}
            hint={t.noneHint}
          />
        }
      >
        {(entries) => (
          <DataTable label={t.area} items={entries} columns={columns} />
        )}
      </Paged>
    </Page>
  );
}
