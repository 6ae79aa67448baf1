import {
  createEvent,
  placeOf,
  previewNewEvent,
  timeSpanOf,
  updateEvent,
} from '@arengo/contract/events';
import { useRef, useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { IoCalendarOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router-dom';
import { call } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { serverNow } from '../../api/serverClock';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { TwoLines } from '../../components/TwoLines';
import { SwitchField } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { FormFooter } from '../../forms/FormFooter';
import { showFailure, useSchemaForm } from '../../forms/useSchemaForm';
import { useTexts } from '../../i18n/language';
import { useFormat, useOffice } from '../../layout/OfficeContext';
import { ReviewSheet, type Review } from '../../notices/ReviewSheet';
import { EventFields } from './EventFields';
import { BLANK_EVENT, eventFormSchema, type EventValues } from './eventForm';
import { eventLink } from './eventParts';
import { eventTexts } from './texts';

function Summary({ event }: { event: EventValues }): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const price =
    event.price_cents > 0 ? format.money(event.price_cents) : t.free;
  return (
    <>
      <TwoLines
        icon={IoCalendarOutline}
        main={event.title}
        detail={[
          timeSpanOf(event, format, 'fullTime'),
          placeOf(event),
          price,
        ].join(' · ')}
      />
      {new Date(event.starts_at) <= serverNow() && (
        <Callout tone="warn">{t.alreadyStarted}</Callout>
      )}
    </>
  );
}

export function NewEventPage(): ReactElement {
  const t = useTexts(eventTexts);
  const form = useSchemaForm(
    eventFormSchema(useOffice().movement.time_zone),
    BLANK_EVENT,
  );
  const [review, setReview] = useState<Review & { event: EventValues }>();
  const write = useWrite({ oneRecord: true });
  const tries = useRef(0);
  const notify = useNotify();
  const navigate = useNavigate();

  async function publish(body: EventValues): Promise<void> {
    tries.current += 1;
    const event = await write(createEvent, { body });
    // A try whose reply was lost may have published the form as it stood then.
    if (tries.current > 1)
      await write(updateEvent, { params: { id: event.id }, body });
    notify(t.published);
    await navigate(eventLink(event), { replace: true });
  }

  async function preview(body: EventValues): Promise<void> {
    const { notice } = await call(previewNewEvent, { body });
    setReview({ notice, event: body, save: () => publish(body) });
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
        >
          <Summary event={review.event} />
        </ReviewSheet>
      )}
    </Page>
  );
}
