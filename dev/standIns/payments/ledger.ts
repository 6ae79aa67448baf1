import { instantSchema, languageSchema } from '@arengo/contract/core';
import { onlineProviderSchema } from '@arengo/contract/payments';
import type { Checkout } from '@arengo/server/payments/gateway';
import type { Clock } from '@arengo/server/platform/clock';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

export const orderSchema = z.object({
  amount_cents: z.int().positive(),
  currency: z.string().length(3),
  method: onlineProviderSchema,
  return_url: z.url(),
  expires_at: instantSchema,
  language: languageSchema,
});

export type Entry = z.infer<typeof orderSchema> &
  Pick<Checkout, 'reference' | 'status'> & { id: string };

export const referenceOf = (id: string): string =>
  `BP${id.slice(-10).toUpperCase()}`;

export interface Ledger {
  find(id: string): Entry | undefined;
  all(): Entry[];
  save(entry: Entry): Entry;
  clear(): void;
}

/** The bank's books: a line in a file for each change, so that they outlast a restart. */
export function openLedger(file: string, clock: Clock): Ledger {
  const entries = new Map(
    readFileSync(file, { encoding: 'utf8', flag: 'a+' })
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line) as Entry)
      .map((entry) => [entry.id, entry]),
  );
  const asOfNow = (entry: Entry): Entry =>
    entry.status === 'open' && new Date(entry.expires_at) <= clock.now()
      ? { ...entry, status: 'cancelled' }
      : entry;

  return {
    find(id) {
      const entry = entries.get(id);
      return entry && asOfNow(entry);
    },
    all: () => [...entries.values()].map(asOfNow),
    save(entry) {
      entries.set(entry.id, entry);
      appendFileSync(file, `${JSON.stringify(entry)}\n`);
      return entry;
    },
    clear() {
      entries.clear();
      writeFileSync(file, '');
    },
  };
}
