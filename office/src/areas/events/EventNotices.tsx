import { listEventSendings, type EventSending } from '@arengo/contract/events';
import { SECOND } from '@arengo/contract/time';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  IoCalendarOutline,
  IoCloseCircleOutline,
  IoMegaphoneOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { Disc } from '../../components/Disc';
import { Paged } from '../../components/Paged';
import { Card } from '../../components/Panel';
import { Row } from '../../components/Row';
import { SheetButton } from '../../components/Sheet';
import { EmptyState } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { DeliveryReport, isUnderWay } from '../../notices/DeliveryReport';
import type { EventProps } from './eventParts';
import { eventTexts } from './texts';
import { UnreachedSheet } from './UnreachedSheet';

const KINDS = {
  event_new: { Icon: IoCalendarOutline, tone: 'info', mustReachAll: false },
  event_message: {
    Icon: IoMegaphoneOutline,
    tone: 'info',
    mustReachAll: false,
  },
  event_changed: { Icon: IoTimeOutline, tone: 'warn', mustReachAll: true },
  event_cancelled: {
    Icon: IoCloseCircleOutline,
    tone: 'bad',
    mustReachAll: true,
  },
} as const;

function refreshEveryMs(sendings: EventSending[]): number {
  return sendings.some(({ counts }) => isUnderWay(counts))
    ? 2 * SECOND
    : 10 * SECOND;
}

function SendingCard({
  id,
  kind,
  title,
  body,
  created_at,
  send_at,
  counts,
}: EventSending): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const { Icon, tone, mustReachAll } = KINDS[kind];
  return (
    <Card as="article" aria-label={title}>
      <Stack spacing={2} sx={{ p: 2.5 }}>
        <Row align="flex-start">
          <Disc tone={tone}>
            <Icon />
          </Disc>
          <Box sx={{ flex: 1 }}>
            <Row justify="space-between" spacing={0.5} wrap>
              <Typography variant="h3" component="h2">
                {title}
              </Typography>
              <Typography variant="body2" color="textSecondary">
                {format.instant(created_at, 'fullTime')}
              </Typography>
            </Row>
            <Typography color="textSecondary" sx={{ whiteSpace: 'pre-line' }}>
              {body}
            </Typography>
          </Box>
        </Row>
        <DeliveryReport counts={counts} sendAt={send_at} />
        {mustReachAll && !isUnderWay(counts) && (
          <SheetButton
            size="small"
            sx={{ alignSelf: 'flex-start' }}
            sheet={(close) => <UnreachedSheet id={id} onClose={close} />}
          >
            {t.unreached}
          </SheetButton>
        )}
      </Stack>
    </Card>
  );
}

export function EventNotices({ event: { id } }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const list = usePagedList(
    listEventSendings,
    { params: { id }, query: {} },
    refreshEveryMs,
  );
  return (
    <Paged
      list={list}
      empty={
        <EmptyState
          icon={IoMegaphoneOutline}
          title={t.noNotices}
          hint={t.noNoticesHint}
        />
      }
    >
      {(sendings) =>
        sendings.map((sending) => <SendingCard key={sending.id} {...sending} />)
      }
    </Paged>
  );
}
