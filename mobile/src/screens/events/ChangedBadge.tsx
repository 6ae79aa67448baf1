import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { changesOf, type EventOutline } from '../../utils/events';

interface Props {
  event: EventOutline;
  ticket?: Ticket;
}

export function ChangedBadge({ event, ticket }: Props): ReactElement | null {
  const { t } = useTranslation();
  return changesOf(event, ticket, useFormat()).length > 0 ? (
    <Badge tone="warn" label={t('events.badges.changed')} />
  ) : null;
}
