import type { MovementEvent } from '@arengo/contract/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Eyebrow, Text } from '../../../components';

// The header does not scroll, so a long title must leave room for the rest.
const LONG_TITLE = 50;

export function EventHeadline({
  event,
}: {
  event: MovementEvent;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Eyebrow onDark>{t(`events.types.${event.type}`)}</Eyebrow>
      <Text
        role="heading"
        variant={event.title.length > LONG_TITLE ? 'subheading' : 'title'}
        color="white"
        maxFontSizeMultiplier={1.25}
      >
        {event.title}
      </Text>
    </>
  );
}
