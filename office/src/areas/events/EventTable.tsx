import type { EditedEvent } from '@arengo/contract/events';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable } from '../../components/DataTable';
import { Row } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import { TwoLines } from '../../components/TwoLines';
import { useTexts } from '../../i18n/language';
import { useFormat, useThisYear } from '../../layout/OfficeContext';
import { ON_PHONE, colors, fontSizes, radii, tones } from '../../theme/tokens';
import {
  EventBadges,
  EventFill,
  eventLink,
  type EventProps,
} from './eventParts';
import { eventTexts } from './texts';

function EventSummary({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const isThisYear = event.starts_at.startsWith(String(useThisYear()));
  return (
    <Row spacing={2}>
      <Stack
        sx={{
          flex: '0 0 56px',
          height: 60,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radii.card,
          color: colors.primary,
          bgcolor: tones.info.tint,
        }}
      >
        <Typography variant="caption" sx={{ textTransform: 'uppercase' }}>
          {format.instant(event.starts_at, 'monthShort')}
        </Typography>
        <Typography
          sx={{ fontSize: fontSizes.title, fontWeight: 800, lineHeight: 1 }}
        >
          {format.instant(event.starts_at, 'dayNumber')}
        </Typography>
      </Stack>
      <div>
        <Typography variant="caption" sx={{ color: colors.accentText }}>
          {t.types[event.type]}
        </Typography>
        <TwoLines
          main={<TextLink to={eventLink(event)}>{event.title}</TextLink>}
          detail={`${format.instant(event.starts_at, isThisYear ? 'weekdayTime' : 'fullTime')} · ${event.city}`}
        />
      </div>
    </Row>
  );
}

export function EventTable({
  events,
}: {
  events: EditedEvent[];
}): ReactElement {
  const t = useTexts(eventTexts);
  return (
    <DataTable
      label={t.area}
      items={events}
      linkOf={eventLink}
      columns={[
        { heading: t.event, cell: (event) => <EventSummary event={event} /> },
        {
          heading: t.admission,
          minor: true,
          cell: (event) => <EventBadges event={event} />,
        },
        {
          heading: t.seats,
          width: 200,
          cell: (event) => (
            <Box sx={{ [ON_PHONE]: { pl: 9 } }}>
              {event.status === 'cancelled' ? (
                t.wasCancelled
              ) : (
                <EventFill event={event} />
              )}
            </Box>
          ),
        },
      ]}
    />
  );
}
