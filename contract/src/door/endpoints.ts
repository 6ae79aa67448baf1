import { z } from 'zod';
import {
  defineEndpoint,
  defineProblems,
  defineSocket,
  idParams,
  idSchema,
  lineSchema,
  pageQuery,
  pageSchema,
  type Access,
  type ReplyOf,
} from '../core';
import { eventSchema } from '../events';
import { membershipSchema } from '../membership';
import { doorCountsSchema, doorEntrySchema } from './doorList';
import { LONGEST_SEARCH } from './nameSearch';
import {
  SCANS_PER_BATCH,
  conflictSchema,
  queuedScanSchema,
  scanAnswerSchema,
  scanSchema,
  scannedCodeSchema,
} from './scan';

export const DOOR_STAFF = ['staff'] as const satisfies Access;

export const doorProblems = defineProblems({
  door_closed: {
    status: 409,
    en: 'This event is over, so its list is no longer available.',
    it: 'L’evento è concluso e la sua lista non è più disponibile.',
  },
  scan_id_reused: {
    status: 409,
    en: 'This scan id already belongs to another scan.',
    it: 'Questo identificativo appartiene già a un’altra scansione.',
  },
});

export const checkIn = defineEndpoint({
  method: 'POST',
  path: '/events/:id/checkins',
  summary: 'Judge a ticket, a card or a name, and check its holder in',
  access: DOOR_STAFF,
  params: idParams,
  body: scanSchema,
  reply: scanAnswerSchema,
});

export const syncScans = defineEndpoint({
  method: 'POST',
  path: '/events/:id/checkins/batch',
  summary: 'Record, in order, scans that a phone decided alone or undid',
  access: DOOR_STAFF,
  params: idParams,
  body: z.object({
    scans: z.array(queuedScanSchema).min(1).max(SCANS_PER_BATCH),
  }),
  reply: z.object({ answers: z.array(scanAnswerSchema) }),
});

export const listConflicts = defineEndpoint({
  method: 'GET',
  path: '/events/:id/conflicts',
  summary:
    'Offline admissions that the server would have refused, latest first',
  access: DOOR_STAFF,
  params: idParams,
  query: pageQuery,
  reply: pageSchema(conflictSchema),
});

const doorEventSchema = eventSchema.pick({
  id: true,
  title: true,
  city: true,
  starts_at: true,
  ends_at: true,
  status: true,
});
export type DoorEvent = z.infer<typeof doorEventSchema>;

export const getDoorList = defineEndpoint({
  method: 'GET',
  path: '/events/:id/door-list',
  summary: 'The list by which a phone decides offline, or its changes',
  access: DOOR_STAFF,
  params: idParams,
  query: pageQuery.pick({ cursor: true }).extend({
    /** The `version` on the first page of the last complete reading. */
    since: z
      .string()
      .regex(/^\d{1,15}(\.\d{1,15}){0,999}$/)
      .optional(),
  }),
  reply: pageSchema(doorEntrySchema).extend({
    /** Tickets that went with their holder's account. */
    removed: z.array(idSchema),
    /** Null when the event has too many tickets for a phone. No entries come then. */
    version: z.string().nullable(),
    /** False when this reading is the whole list, and replaces what the phone has. */
    changes_only: z.boolean(),
    event: doorEventSchema,
    counts: doorCountsSchema,
  }),
});
export type DoorListPage = ReplyOf<typeof getDoorList>;

export const searchDoorList = defineEndpoint({
  // A POST, to keep names out of addresses and proxy logs.
  method: 'POST',
  path: '/events/:id/door-list/search',
  summary: 'Find tickets by name or reference, for a phone that has no list',
  access: DOOR_STAFF,
  params: idParams,
  body: z.object({ text: lineSchema(1, LONGEST_SEARCH) }),
  reply: z.object({ matches: z.array(doorEntrySchema) }),
});

export const verifyCard = defineEndpoint({
  method: 'POST',
  path: '/cards/verify',
  summary: 'Whether a membership card is active, expired or revoked',
  access: DOOR_STAFF,
  body: z.object({ qr_token: scannedCodeSchema }),
  reply: z.object({
    /** Null for a code that is nobody's card. */
    card: membershipSchema
      .pick({ year: true, card_number: true, expires_at: true })
      .extend({
        /** `coming` is paid for a year that has not begun. */
        status: z.enum(['active', 'expired', 'revoked', 'coming']),
        holder_name: z.string(),
      })
      .nullable(),
  }),
});
export type VerifiedCard = NonNullable<ReplyOf<typeof verifyCard>['card']>;

export const doorSocket = defineSocket({
  path: '/ws/events/:id/door',
  access: DOOR_STAFF,
  params: idParams,
  message: z.object({ type: z.literal('counts'), counts: doorCountsSchema }),
});
