import type { Localized } from '@arengo/contract/core';
import type { Context } from '../../platform/context';
import {
  broadcastKinds,
  readerOf,
  type Announcement,
  type Wording,
} from '../kinds';
import type { BroadcastRow } from '../tables';

export const PEOPLE_PER_RANGE = 1000;

/** What the broadcast says by the facts as they are now, or undefined if it is no longer true. */
export async function readAnnouncement(
  context: Context,
  { kind, subject_id }: BroadcastRow,
): Promise<(Announcement & { wording: Localized<Wording> }) | undefined> {
  const announcement = await broadcastKinds
    .get(kind)
    ?.compose(context, subject_id);
  return (
    announcement && {
      ...announcement,
      wording: {
        en: announcement.word(readerOf(context, 'en')),
        it: announcement.word(readerOf(context, 'it')),
      },
    }
  );
}
