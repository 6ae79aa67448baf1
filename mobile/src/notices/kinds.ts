import type { Tag } from '../api/tags';
import type { IconName } from '../components/basics/Icon';
import type { Tone } from '../constants';

export interface NoticeKind {
  icon: IconName;
  tone?: Tone;
  /** The link of its screen. Each `:name` is filled from the notice's `data`. */
  opens: string;
  /** Only the inbox has its whole text, so a tap on its push or toast goes there first. */
  needsInbox?: boolean;
  /** Its screen shows the news as it comes, so no toast covers it there. */
  showsLive?: boolean;
  /** What is out of date once it has arrived. */
  refreshes: Tag[];
}

export const INBOX = 'notifications';

const refreshes: Tag[] = ['Event', 'Ticket'];
const EVENT = { opens: 'events/:event_id', refreshes };
const TICKET = { opens: 'tickets/:ticket_id', refreshes };

export const NOTICE_KINDS: Partial<Record<string, NoticeKind>> = {
  candidacy_status: {
    icon: 'ribbon-outline',
    opens: 'candidacies/:candidacy_id',
    refreshes: ['Candidacy'],
  },
  event_new: { ...EVENT, icon: 'calendar-outline' },
  event_changed: { ...EVENT, icon: 'time-outline', tone: 'warn' },
  event_cancelled: { ...EVENT, icon: 'close-circle-outline', tone: 'bad' },
  event_message: { ...EVENT, icon: 'megaphone-outline', needsInbox: true },
  event_reminder: { ...TICKET, icon: 'alarm-outline' },
  seat_available: { ...EVENT, icon: 'people-outline', tone: 'good' },
  ticket_booked: {
    ...TICKET,
    icon: 'ticket-outline',
    tone: 'good',
    showsLive: true,
  },
  ticket_released: { ...TICKET, icon: 'hourglass-outline', tone: 'warn' },
  news_important: {
    icon: 'newspaper-outline',
    opens: 'news/:post_id',
    refreshes: ['News'],
  },
  renewal_reminder: {
    icon: 'card-outline',
    opens: 'card',
    refreshes: ['Card'],
  },
  thread_reply: {
    icon: 'chatbubbles-outline',
    opens: 'threads/:thread_id',
    showsLive: true,
    refreshes: ['Thread'],
  },
};

/** A test, or a kind that is newer than the app, is read in the inbox. */
export function kindOf({ kind }: { kind: string }): NoticeKind {
  return (
    NOTICE_KINDS[kind] ?? {
      icon: 'notifications-outline',
      opens: INBOX,
      refreshes: [],
    }
  );
}
