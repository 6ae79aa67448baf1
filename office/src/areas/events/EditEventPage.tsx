import type { InputOf } from '@arengo/contract/core';
import {
  getEditedEvent,
  previewEventUpdate,
  updateEvent,
} from '@arengo/contract/events';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { call } from '../../api/client';
import { useRead, useWrite } from '../../api/hooks';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/states';
import { Form } from '../../forms/Form';
import { FormFooter } from '../../forms/FormFooter';
import { useSharedEdit } from '../../forms/useSharedEdit';
import { useLanguage, useTexts } from '../../i18n/language';
import { useOffice } from '../../layout/OfficeContext';
import { ReviewSheet, type Review } from '../../notices/ReviewSheet';
import { useIdInAddress } from '../area';
import { EventFields } from './EventFields';
import { eventAsTyped, eventFormSchema, type EventValues } from './eventForm';
import { eventLink, type EventProps } from './eventParts';
import { eventTexts } from './texts';

function EventEditor({ event }: EventProps): ReactElement {
  const t = useTexts(eventTexts);
  const language = useLanguage();
  const { time_zone } = useOffice().movement;
  const params = { id: event.id };
  const { changesIn, ...editing } = useSharedEdit({
    record: event,
    schema: eventFormSchema(time_zone),
    toForm: (saved) => eventAsTyped(saved, time_zone, language),
    reload: () => call(getEditedEvent, { params }),
  });
  const [review, setReview] = useState<Review>();
  const write = useWrite();
  const notify = useNotify();
  const navigate = useNavigate();

  async function save(
    change: InputOf<typeof updateEvent>,
    done: string,
  ): Promise<void> {
    await write(updateEvent, change);
    notify(done);
    await navigate(eventLink(event), { replace: true });
  }

  async function preview(values: EventValues): Promise<void> {
    const change = { params, body: changesIn(values) };
    const { notice } = await call(previewEventUpdate, change);
    if (notice?.people)
      setReview({ notice, save: () => save(change, t.savedAndNotifying) });
    else await save(change, t.savedQuietly);
  }

  return (
    <Page
      title={t.editEvent}
      hint={t.editHint}
      back={{ to: eventLink(event), label: event.title }}
      narrow
    >
      <Form {...editing} onSubmit={preview}>
        <EventFields />
        <FormFooter backTo={eventLink(event)} />
      </Form>
      {review && (
        <ReviewSheet
          title={t.changeTitle}
          confirm={t.saveAndNotify}
          review={review}
          onClose={() => setReview(undefined)}
          onFailure={editing.onFailure}
        />
      )}
    </Page>
  );
}

export function EditEventPage(): ReactElement {
  const query = useRead(getEditedEvent, useIdInAddress());
  return (
    <Loaded query={query} fresh>
      {(event) => <EventEditor key={event.id} event={event} />}
    </Loaded>
  );
}
