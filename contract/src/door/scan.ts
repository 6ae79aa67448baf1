import { z } from 'zod';
import { REQUIRED, idSchema, instantSchema, saying } from '../core';
import { verdictSchema } from './verdict';

export const SCANS_PER_BATCH = 50;
const LONGEST_QR_CODE = 7089;

/** Whatever a camera read. Hand-held readers add a line break, and some change the case. */
export const scannedCodeSchema = z
  .string()
  .max(LONGEST_QR_CODE)
  .trim()
  .toUpperCase();

const scanFields = z.object({
  /** Made on the phone. Sending it again gives the same answer. */
  scan_id: idSchema,
  qr_token: scannedCodeSchema.optional(),
  /** In place of `qr_token`, for a person found by name. */
  ticket_id: idSchema.optional(),
  /** Any year passes: a wrong clock must not hold up the scans behind this one. */
  scanned_at: z.iso.datetime({ offset: true }).nullish(),
});
const CODE_REQUIRED = { ...saying(REQUIRED), path: ['qr_token'] };

export const scanSchema = scanFields.refine(
  (scan) => scan.qr_token || scan.ticket_id,
  CODE_REQUIRED,
);

/** The colour that a phone showed without the server: green, amber or red. */
const shownSchema = z.enum(['admitted', 'unverified', 'refused']);
export type Shown = z.infer<typeof shownSchema>;

/** A scan that the server has answered is undone by its id alone, so phones need not keep tokens. */
export const queuedScanSchema = scanFields
  .extend({ shown: shownSchema.optional(), undone: z.boolean().optional() })
  .refine(
    (scan) => scan.qr_token || scan.ticket_id || scan.undone,
    CODE_REQUIRED,
  );
export type QueuedScan = z.infer<typeof queuedScanSchema>;

export const scanAnswerSchema = z.object({
  scan_id: idSchema,
  result: verdictSchema,
  ticket_id: idSchema.nullable(),
  holder_name: z.string().nullable(),
  /** When the ticket was checked in, by this scan or by the one before it. */
  checked_in_at: instantSchema.nullable(),
  /** Who scanned it first, when the result is `already_checked_in`. */
  checked_in_by_name: z.string().nullable(),
  /** What the ticket is for, when the result is `wrong_event`. */
  other_event_title: z.string().nullable(),
});
export type ScanAnswer = z.infer<typeof scanAnswerSchema>;

/** Someone whom a phone let through by itself, and the server would have refused. */
export const conflictSchema = scanAnswerSchema.omit({ scan_id: true }).extend({
  /** The id of the scan. */
  id: idSchema,
  scanned_at: instantSchema,
  scanned_by_name: z.string().nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;
