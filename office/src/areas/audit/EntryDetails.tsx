import type { AuditEntry } from '@arengo/contract/audit';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { movementTexts } from '../movement/texts';
import { peopleTexts } from '../people/texts';
import { auditTexts } from './texts';

/** The names of one code or several. A code that has no name is left out. */
function named(codes: unknown, names: Record<string, string>): string {
  return [codes]
    .flat()
    .flatMap((code) => names[String(code)] ?? [])
    .join(', ');
}

export function EntryDetails({
  details,
}: Pick<AuditEntry, 'details'>): ReactElement {
  const t = useTexts(auditTexts);
  const people = useTexts(peopleTexts);
  const movement = useTexts(movementTexts);
  const format = useFormat();
  const granted = named(details.granted, people.roleNames);
  const removed = named(details.removed, people.roleNames);
  const parts = [
    granted && `${t.granted}: ${granted}`,
    removed && `${t.removed}: ${removed}`,
    named(details.fields, { ...people.fields, ...movement.fields }),
    named(details.list, t.lists),
    named(details.attachment, t.attachments),
    details.event,
    details.year,
    typeof details.fee_cents === 'number' && format.money(details.fee_cents),
  ];
  return (
    <Typography variant="body2" color="textSecondary">
      {parts.filter(Boolean).join(' · ')}
    </Typography>
  );
}
