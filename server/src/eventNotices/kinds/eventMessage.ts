import { DAY, after } from '@arengo/contract/time';
import type { Reader, Wording } from '../../notifications/kinds';
import { defineHolderNotice, isHeld } from '../holderNotice';

const TITLE = { en: 'From the organisers', it: 'Dagli organizzatori' };

export function wordMessage(
  event: { title: string },
  text: string,
  { language }: Reader,
): Wording {
  return { title: TITLE[language], body: `${event.title}: ${text}` };
}

export const eventMessage = defineHolderNotice<{ text: string }>({
  name: 'event_message',
  applies: isHeld,
  message(facts) {
    const { event, details, now } = facts;
    const withinADay =
      event.starts_at <= after(now, DAY) && now <= after(event.ends_at, DAY);
    return {
      ...wordMessage(event, details.text, facts),
      quietHours: withinADay ? 'ignore' : 'wait',
    };
  },
});
