import {
  changesBetween,
  getEditedEvent,
  placeOf,
  timeSpanOf,
} from '@arengo/contract/events';
import { Button, Tab, Tabs, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  IoCalendarOutline,
  IoCreateOutline,
  IoLocationOutline,
  IoMegaphoneOutline,
  IoPeopleOutline,
} from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { useRead } from '../../api/hooks';
import { serverNow } from '../../api/serverClock';
import { Callout } from '../../components/Callout';
import { useChoice } from '../../components/Chips';
import { Columns } from '../../components/Columns';
import { Hero } from '../../components/Hero';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SheetButton } from '../../components/Sheet';
import { Loaded } from '../../components/states';
import { TwoLines } from '../../components/TwoLines';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { colors } from '../../theme/tokens';
import { useIdInAddress } from '../area';
import { Attendees } from './Attendees';
import { CancelSheet } from './CancelSheet';
import { EventNotices } from './EventNotices';
import {
  EventBadges,
  EventFill,
  eventLink,
  type EventProps,
} from './eventParts';
import { MessageSheet } from './MessageSheet';
import { eventTexts } from './texts';

function Facts({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const { time, place } = changesBetween(
    event.moved_from ?? event,
    event,
    format,
  );
  return (
    <Columns shares={[5, 5, 4]} from="md">
      <TwoLines
        icon={IoCalendarOutline}
        main={timeSpanOf(event, format, 'fullTime')}
        detail={
          time
            ? t.was(time.was)
            : format.instant(event.starts_at, 'weekdayLong')
        }
      />
      <TwoLines
        icon={IoLocationOutline}
        main={placeOf(event)}
        detail={place ? t.was(place.was) : event.region}
      />
      {event.status === 'published' && (
        <Row>
          <IoPeopleOutline size={22} color={colors.primary} aria-hidden />
          <EventFill event={event} />
        </Row>
      )}
    </Columns>
  );
}

function Actions({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const common = useTexts(commonTexts);
  if (event.status === 'cancelled')
    return (
      <Callout tone="bad" title={t.wasCancelled}>
        {event.cancel_reason}
      </Callout>
    );
  return (
    <Row wrap>
      <Button
        component={Link}
        to={`${eventLink(event)}/edit`}
        startIcon={<IoCreateOutline aria-hidden />}
      >
        {common.edit}
      </Button>
      <SheetButton
        startIcon={<IoMegaphoneOutline aria-hidden />}
        sheet={(close) => <MessageSheet id={event.id} onClose={close} />}
      >
        {t.write}
      </SheetButton>
      {new Date(event.ends_at) > serverNow() && (
        <SheetButton
          variant="text"
          color="error"
          sx={{ ml: 'auto' }}
          sheet={(close) => <CancelSheet id={event.id} onClose={close} />}
        >
          {t.cancel}
        </SheetButton>
      )}
    </Row>
  );
}

function About({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  return (
    <Typography
      color="textSecondary"
      sx={{ maxWidth: 680, whiteSpace: 'pre-line' }}
    >
      {event.description || t.noDescription}
    </Typography>
  );
}

const TABS = { notices: EventNotices, attendees: Attendees, about: About };

export function EventPage(): ReactElement {
  const t = useTexts(eventTexts);
  const query = useRead(getEditedEvent, useIdInAddress());
  const tab = useChoice('tab', ['notices', 'attendees', 'about']);
  const TabContent = TABS[tab.value];
  return (
    <Loaded query={query}>
      {(event) => (
        <Page
          title={event.title}
          back={{ to: '/events', label: t.area }}
          header={
            <Hero kicker={t.types[event.type]} title={event.title}>
              <EventBadges event={event} />
            </Hero>
          }
        >
          <Facts event={event} />
          <Actions event={event} />
          <Tabs
            value={tab.value}
            onChange={(_change, value) => tab.choose(value)}
          >
            {tab.options.map((option) => (
              <Tab key={option} value={option} label={t.tabs[option]} />
            ))}
          </Tabs>
          <div role="tabpanel" aria-label={t.tabs[tab.value]}>
            <TabContent event={event} />
          </div>
        </Page>
      )}
    </Loaded>
  );
}
