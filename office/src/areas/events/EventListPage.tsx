import { listEditedEvents } from '@arengo/contract/events';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { IoAdd, IoCalendarOutline } from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { usePagedList } from '../../api/hooks';
import { Chips, useChoice } from '../../components/Chips';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Row } from '../../components/Row';
import { SearchBox, useSearch } from '../../components/SearchBox';
import { EmptyState } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { EventTable } from './EventTable';
import { eventTexts } from './texts';

export function NewEventButton(): ReactElement {
  const t = useTexts(eventTexts);
  return (
    <Button component={Link} to="/events/new" startIcon={<IoAdd aria-hidden />}>
      {t.newEvent}
    </Button>
  );
}

export function NoEvents({ when }: { when: 'coming' | 'past' }): ReactElement {
  const t = useTexts(eventTexts);
  return (
    <EmptyState
      icon={IoCalendarOutline}
      title={t.none[when]}
      hint={t.noneHint[when]}
    />
  );
}

export function EventListPage(): ReactElement {
  const t = useTexts(eventTexts);
  const when = useChoice('when', ['coming', 'past']);
  const search = useSearch('events');
  const list = usePagedList(listEditedEvents, {
    query: { when: when.value, q: search.text },
  });
  return (
    <Page title={t.area} actions={<NewEventButton />}>
      <Row wrap>
        <Chips choice={when} names={t.when} />
        <SearchBox label={t.search} search={search} />
      </Row>
      <Paged
        list={list}
        searched={search.text}
        empty={<NoEvents when={when.value} />}
      >
        {(events) => <EventTable events={events} />}
      </Paged>
    </Page>
  );
}
