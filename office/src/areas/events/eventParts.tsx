import type { EditedEvent } from '@arengo/contract/events';
import { LinearProgress, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { eventTexts } from './texts';

export interface EventProps {
  event: EditedEvent;
}

export const eventLink = ({ id }: { id: string }): string => `/events/${id}`;

export function EventBadges({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  if (event.status === 'cancelled')
    return (
      <Row>
        <Badge tone="bad">{t.cancelled}</Badge>
      </Row>
    );
  return (
    <Row spacing={0.75} wrap>
      <Badge tone="plain">
        {event.price_cents > 0 ? format.money(event.price_cents) : t.free}
      </Badge>
      {event.members_only && <Badge tone="info">{t.members}</Badge>}
      {event.moved_from && <Badge tone="warn">{t.changed}</Badge>}
      {event.seats_left === 0 && <Badge tone="warn">{t.full}</Badge>}
    </Row>
  );
}

export function EventFill({
  event: { seats_taken, capacity },
}: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  if (capacity === null) {
    return (
      <div>
        <b>{t.booked(seats_taken)}</b>
        <Typography variant="body2" color="textSecondary">
          {t.noLimit}
        </Typography>
      </div>
    );
  }
  return (
    <Stack spacing={0.75} sx={{ flex: 1 }}>
      <b>{t.bookedOf(format.count(seats_taken), format.count(capacity))}</b>
      <LinearProgress
        variant="determinate"
        value={(100 * seats_taken) / capacity}
        aria-hidden
      />
    </Stack>
  );
}
