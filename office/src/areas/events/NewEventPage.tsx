import { createEvent, previewNewEvent } from '@arengo/contract/events';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { call } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { Page } from '../../components/Page';
import { SwitchField } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { FormFooter } from '../../forms/FormFooter';
import { showFailure, useSchemaForm } from '../../forms/useSchemaForm';
import { useTexts } from '../../i18n/language';
import { useOffice } from '../../layout/OfficeContext';
import { ReviewSheet, type Review } from '../../notices/ReviewSheet';
import { EventFields } from './EventFields';
import { BLANK_EVENT, eventFormSchema, type EventValues } from './eventForm';
import { eventLink } from './eventParts';
import { eventTexts } from './texts';

export function NewEventPage(): ReactElement {
  const t = useTexts(eventTexts);
  const form = useSchemaForm(
    eventFormSchema(useOffice().movement.time_zone),
    BLANK_EVENT,
  );
  const [review, setReview] = useState<Review>();
  const write = useWrite();
  const notify = useNotify();
  const navigate = useNavigate();

  async function publish(body: EventValues): Promise<void> {
    const event = await write(createEvent, { body });
    notify(t.published);
    await navigate(eventLink(event), { replace: true });
  }

  async function preview(body: EventValues): Promise<void> {
    const { notice } = await call(previewNewEvent, { body });
    setReview({ notice, save: () => publish(body) });
  }

  return (
    <Page title={t.newEvent} back={{ to: '/events', label: t.area }} narrow>
      <Form form={form} onSubmit={preview}>
        <EventFields>
          <SwitchField
            name="announce"
            label={t.announce}
            hint={t.announceHint}
          />
        </EventFields>
        <FormFooter submit={t.review} backTo="/events" />
      </Form>
      {review && (
        <ReviewSheet
          title={t.publishTitle}
          confirm={t.publish}
          review={review}
          onClose={() => setReview(undefined)}
          onFailure={(failure) => showFailure(form, failure)}
        />
      )}
    </Page>
  );
}
