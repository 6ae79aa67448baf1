import type { DeliveryCounts } from '@arengo/contract/notifications';
import { Box, LinearProgress, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { serverNow } from '../api/serverClock';
import { Badge } from '../components/Badge';
import { Row } from '../components/Row';
import { useTexts } from '../i18n/language';
import { useFormat } from '../layout/OfficeContext';
import { colors, fontSizes, radii, tones } from '../theme/tokens';
import { noticeTexts } from './texts';

const OUTCOMES = [
  { name: 'handed', tone: 'good', always: true },
  { name: 'held', tone: 'info', always: true },
  { name: 'topic_off', tone: 'plain', always: true },
  { name: 'no_device', tone: 'plain', always: true },
  { name: 'failed', tone: 'bad', always: true },
  { name: 'retrying', tone: 'warn', always: false },
  { name: 'unneeded', tone: 'plain', always: false },
] as const;

export function isUnderWay({ progress, pending }: DeliveryCounts): boolean {
  return progress < 1 || pending > 0;
}

function Outcomes({ counts }: { counts: DeliveryCounts }): ReactElement {
  const t = useTexts(noticeTexts);
  const format = useFormat();
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(100px, 1fr))',
        gap: 1,
        m: 0,
      }}
    >
      {OUTCOMES.filter(({ name, always }) => always || counts[name] > 0).map(
        ({ name, tone }) => {
          const { ink, tint } =
            counts[name] > 0
              ? tones[tone]
              : { ink: colors.muted, tint: colors.fill };
          return (
            <Stack
              key={name}
              direction="column-reverse"
              sx={{
                justifyContent: 'flex-end',
                px: 1.5,
                py: 1,
                borderRadius: radii.input,
                color: ink,
                bgcolor: tint,
              }}
            >
              <Typography component="dt" variant="body2">
                {t.counts[name]}
              </Typography>
              <Typography
                component="dd"
                sx={{ fontSize: fontSizes.heading, fontWeight: 800 }}
              >
                {format.count(counts[name])}
              </Typography>
            </Stack>
          );
        },
      )}
    </Box>
  );
}

/** How far a sending has come, and what became of each person's push. */
export function DeliveryReport({
  counts,
  sendAt,
}: {
  counts: DeliveryCounts;
  sendAt: string;
}): ReactElement {
  const t = useTexts(noticeTexts);
  const format = useFormat();
  const isSending = isUnderWay(counts);
  const isWaiting = isSending && new Date(sendAt) > serverNow();
  return (
    <Stack spacing={1.5}>
      <Row wrap>
        {isWaiting ? (
          <Badge tone="warn">{t.goesAt(format.instant(sendAt, 'time'))}</Badge>
        ) : (
          <Badge tone={isSending ? 'info' : 'good'}>
            {isSending ? t.sending : t.sent}
          </Badge>
        )}
        <Typography variant="body2" color="textSecondary">
          {t.people(counts.total)}
          {counts.mailed > 0 && ` · ${t.mailed(counts.mailed)}`}
        </Typography>
        {isSending && (
          <LinearProgress
            variant="determinate"
            value={counts.progress * 100}
            aria-label={t.sending}
            sx={{ flex: 1 }}
          />
        )}
      </Row>
      <Outcomes counts={counts} />
    </Stack>
  );
}
