import type { Topic } from '@arengo/contract/accounts';
import type { Language, Region } from '@arengo/contract/core';
import type { Notice } from '@arengo/contract/notifications';
import {
  DAY,
  after,
  createFormatter,
  type Formatter,
} from '@arengo/contract/time';
import type { Context } from '../platform/context';
import type { Mail } from '../platform/mail/mailer';

export type Wording = Pick<Notice, 'title' | 'body'>;
export type Rewording = Wording & Pick<Notice, 'data'>;

export interface Reader {
  language: Language;
  format: Formatter;
}

export function readerOf({ settings }: Context, language: Language): Reader {
  return { language, format: createFormatter(language, settings.TIME_ZONE) };
}

interface Handling {
  /** For the app. It travels in the push, so it holds nothing secret or long. */
  data?: Notice['data'];
  /** Whether the push waits for the morning, as it does if this is left out. */
  quietHours?: Notice['quiet_hours'];
  /** From here on no push or e-mail is tried. Left out, three days after sending. */
  staleAt?: Date;
}

export function handlingOf(given: Handling, sentAt: Date): Required<Handling> {
  return {
    data: given.data ?? {},
    quietHours: given.quietHours ?? 'wait',
    staleAt: given.staleAt ?? after(sentAt, 3 * DAY),
  };
}

export interface Addressed<Details> extends Reader {
  userId: string;
  subjectId: string;
  details: Details;
}

export interface Message<Details> extends Wording, Handling {
  /** Replaces the stored details, for `stillTrue` and `mail` to read. */
  details?: Details;
}

export type NoticeMail = Omit<Mail, 'to' | 'language' | 'messageId'>;

/** A notice for known people. `Details` is stored as JSON, so it holds no Date. */
export interface NoticeKind<Details = unknown> {
  name: string;
  topic: Topic;
  /**
   * When a person may get another with the same subject and key; left out,
   * never. Until then a second one merges into the first.
   */
  repeats?: 'once_sent' | 'once_read';
  /**
   * Reads the facts as they are now and gives a message for each of the batch,
   * in order, or undefined to drop it. It sees nobody whose topic is off, and
   * what it writes commits together with the inbox entries.
   */
  compose(
    context: Context,
    batch: Addressed<Details>[],
  ): Promise<(Message<Details> | undefined)[]>;
  /** Asked before every try at a push or e-mail, which may come hours after `compose`. */
  stillTrue?(context: Context, batch: Addressed<Details>[]): Promise<boolean[]>;
  /** The push of one that is still true, where facts that it mentions in passing may have changed. */
  reword?(
    context: Context,
    batch: Addressed<Details>[],
  ): Promise<(Rewording | undefined)[]>;
  /** The e-mail that goes with the notice, made just before it is sent. */
  mail?(
    context: Context,
    notice: Addressed<Details> & Wording,
  ): Promise<NoticeMail | undefined>;
}

export interface Audience {
  /** Only those who follow one of these. */
  regions?: Region[];
  /** Only members of this year. */
  membersOf?: number;
}

export interface Announcement extends Handling {
  /** Left out, everyone. It is fixed when the broadcast starts. */
  audience?: Audience;
  word(reader: Reader): Wording;
}

/** A notice for whoever fits a rule, sent once for each subject. */
export interface BroadcastKind {
  name: string;
  topic: Topic;
  /** Asked at the start and again for every range of people, so it only reads. Undefined stops it. */
  compose(
    context: Context,
    subjectId: string,
  ): Promise<Announcement | undefined>;
}

export const noticeKinds = new Map<string, NoticeKind>();
export const broadcastKinds = new Map<string, BroadcastKind>();

/** Defining a kind is what makes the sender know it, so that none can be left off a list. */
export function defineNotice<Details = null>(
  kind: NoticeKind<Details>,
): NoticeKind<Details> {
  noticeKinds.set(kind.name, kind);
  return kind;
}

export function defineBroadcast(kind: BroadcastKind): BroadcastKind {
  broadcastKinds.set(kind.name, kind);
  return kind;
}
