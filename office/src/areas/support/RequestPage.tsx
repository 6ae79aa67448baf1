import { fullName } from '@arengo/contract/accounts';
import { getDeskTicket, type DeskTicket } from '@arengo/contract/support';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoPersonOutline } from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { useRead } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Hero } from '../../components/Hero';
import { Page } from '../../components/Page';
import { personLink } from '../../components/PersonName';
import { Row } from '../../components/Row';
import { Loaded } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { colors, radii, tones } from '../../theme/tokens';
import { useIdInAddress } from '../area';
import { ReplyForm } from './ReplyForm';
import { supportTexts } from './texts';

const TONES = { open: 'warn', answered: 'good', closed: 'plain' } as const;

const SIDES = {
  user: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    bgcolor: colors.fill,
  },
  team: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    bgcolor: tones.info.tint,
  },
};

function Messages({ ticket }: { ticket: DeskTicket }): ReactElement {
  const t = useTexts(supportTexts);
  const format = useFormat();
  return (
    <Stack role="log" aria-label={t.messages} spacing={1.5}>
      {ticket.messages.map(({ id, author_role, body, at }) => (
        <Box
          key={id}
          component="article"
          sx={{
            maxWidth: '85%',
            px: 2.5,
            py: 1.75,
            borderRadius: radii.sheet,
            ...SIDES[author_role],
          }}
        >
          <Typography variant="caption" sx={{ color: colors.accentText }}>
            {author_role === 'team' ? t.team : fullName(ticket.person)} ·{' '}
            <Box component="span" sx={{ whiteSpace: 'nowrap' }}>
              {format.instant(at, 'fullTime')}
            </Box>
          </Typography>
          <Typography sx={{ mt: 0.5, whiteSpace: 'pre-wrap' }}>
            {body}
          </Typography>
        </Box>
      ))}
    </Stack>
  );
}

export function RequestPage(): ReactElement {
  const t = useTexts(supportTexts);
  const query = useRead(getDeskTicket, useIdInAddress());
  return (
    <Loaded query={query}>
      {(ticket) => (
        <Page
          title={t.area}
          back={{ to: '/support', label: t.area }}
          header={
            <Hero
              kicker={t.topics[ticket.topic]}
              title={fullName(ticket.person)}
            >
              <Row spacing={1} wrap>
                <Badge tone={TONES[ticket.status]}>
                  {t.statuses[ticket.status]}
                </Badge>
                <Badge tone="info">{t.writesIn[ticket.person.language]}</Badge>
                <Button
                  component={Link}
                  to={personLink(ticket.user_id)}
                  color="secondary"
                  size="small"
                  startIcon={<IoPersonOutline aria-hidden />}
                  sx={{ ml: { sm: 'auto' } }}
                >
                  {t.openPerson}
                </Button>
              </Row>
            </Hero>
          }
          narrow
        >
          <Messages ticket={ticket} />
          <ReplyForm key={ticket.id} ticket={ticket} reload={query.refetch} />
        </Page>
      )}
    </Loaded>
  );
}
