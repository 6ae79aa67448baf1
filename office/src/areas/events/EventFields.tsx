import { regionSchema } from '@arengo/contract/core';
import { HOUR } from '@arengo/contract/time';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { Panel } from '../../components/Panel';
import {
  MoneyField,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from '../../forms/fields';
import { timeAsTyped } from '../../forms/typedValues';
import { useTexts } from '../../i18n/language';
import { useOffice } from '../../layout/OfficeContext';
import type { TypedEvent } from './eventForm';
import { eventTexts } from './texts';

const REGIONS = Object.fromEntries(
  regionSchema.options.map((region) => [region, region]),
);
const USUAL_LENGTH_MS = 2 * HOUR;

const onTheClock = (typed: string): number => Date.parse(`${typed}Z`);

/** Moving the start takes the end with it, as in a calendar. */
function StartAndEnd(): ReactElement {
  const t = useTexts(eventTexts);
  const {
    getValues,
    setValue,
    formState: { isSubmitted },
  } = useFormContext<TypedEvent>();
  // Remembered, because a half-typed start reads as empty.
  const lengthMs = useRef(USUAL_LENGTH_MS);

  function moveEnd(newStart: string): void {
    const lengthSoFar =
      onTheClock(getValues('ends_at')) - onTheClock(getValues('starts_at'));
    if (lengthSoFar > 0) lengthMs.current = lengthSoFar;
    if (newStart === '') return;
    setValue(
      'ends_at',
      timeAsTyped(onTheClock(newStart) + lengthMs.current, 'UTC'),
      { shouldDirty: true, shouldValidate: isSubmitted },
    );
  }

  return (
    <Columns>
      <TimeField name="starts_at" label={t.starts} beforeChange={moveEnd} />
      <TimeField name="ends_at" label={t.ends} />
    </Columns>
  );
}

export function EventFields({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const t = useTexts(eventTexts);
  const { movement } = useOffice();
  return (
    <>
      <Panel title={t.what}>
        <Columns shares={[2, 1]}>
          <TextField name="title" label={t.title} />
          <SelectField name="type" label={t.type} options={t.types} />
        </Columns>
        <TextField name="description" label={t.description} rows={4} optional />
      </Panel>
      <Panel title={t.whenAndWhere} hint={t.zoneHint(movement.time_zone)}>
        <StartAndEnd />
        <TextField name="venue" label={t.venue} />
        <Columns>
          <TextField name="city" label={t.city} />
          <SelectField name="region" label={t.region} options={REGIONS} />
          <TextField name="lat" label={t.latitude} optional />
          <TextField name="lng" label={t.longitude} optional />
        </Columns>
      </Panel>
      <Panel title={t.admission}>
        <Columns>
          <TextField
            name="capacity"
            label={t.seats}
            hint={t.seatsHint}
            inputMode="numeric"
          />
          <MoneyField
            name="price_cents"
            label={t.price}
            hint={
              movement.takes_online_payments ? t.priceHint : t.priceNeedsGateway
            }
          />
        </Columns>
        <SwitchField
          name="members_only"
          label={t.membersOnly}
          hint={t.membersOnlyHint}
        />
        {children}
      </Panel>
    </>
  );
}
