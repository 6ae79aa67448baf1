import { ADMINS } from '@arengo/contract/core';
import { listEditedEvents } from '@arengo/contract/events';
import { Button, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { useRead } from '../../api/hooks';
import { serverNow } from '../../api/serverClock';
import { Columns } from '../../components/Columns';
import { Page } from '../../components/Page';
import { Card } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Loaded } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { useFormat, useMay, useOffice } from '../../layout/OfficeContext';
import { NewEventButton, NoEvents } from '../events/EventListPage';
import { EventTable } from '../events/EventTable';
import { FirstSteps } from './FirstSteps';
import { MembersPanel } from './MembersPanel';
import { overviewTexts } from './texts';
import { WaitingPanel } from './WaitingPanel';

const EVENTS_SHOWN = 5;

export function OverviewPage(): ReactElement {
  const t = useTexts(overviewTexts);
  const format = useFormat();
  const { movement } = useOffice();
  const may = useMay();
  const coming = useRead(listEditedEvents, { query: { limit: EVENTS_SHOWN } });
  return (
    <Page
      title={t.area}
      hint={`${movement.name} · ${format.instant(serverNow(), 'weekdayDateLong')}`}
      actions={<NewEventButton />}
    >
      {may(ADMINS) ? (
        <>
          <FirstSteps />
          <Columns shares={[2, 1]} from="md">
            <MembersPanel />
            <WaitingPanel />
          </Columns>
        </>
      ) : (
        <MembersPanel />
      )}
      <Row justify="space-between">
        <Typography variant="h2" color="primary">
          {t.comingEvents}
        </Typography>
        <Button
          component={Link}
          to="/events"
          variant="text"
          size="small"
          sx={{ my: -1 }}
        >
          {t.allEvents}
        </Button>
      </Row>
      <Loaded query={coming}>
        {({ items }) =>
          items.length > 0 ? (
            <EventTable events={items} />
          ) : (
            <Card>
              <NoEvents when="coming" />
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}
