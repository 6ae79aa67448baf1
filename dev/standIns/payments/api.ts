import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { orderSchema, referenceOf, type Entry, type Ledger } from './ledger';

type Call = 'create' | 'read' | 'cancel' | 'refund';

/** `refuse` answers 500, `stall` never answers, and `lose_reply` acts and then hangs up. */
export type Faults = Partial<Record<Call, 'refuse' | 'stall' | 'lose_reply'>>;

interface Gateway {
  key: string;
  ledger: Ledger;
  faults(): Faults;
  pageUrl(id: string): string;
}

/** The four calls of docs/gateways.md. */
export function serveApi(
  http: FastifyInstance,
  { key, ledger, faults, pageUrl }: Gateway,
): void {
  function serve(
    call: Call,
    method: string,
    url: string,
    act: (id: string, body: unknown) => Entry | undefined,
  ): void {
    http.route<{ Params: { id: string } }>({
      method,
      url,
      async handler({ headers, params, body }, reply) {
        if (headers.authorization !== `Bearer ${key}`)
          return reply.status(401).send();
        const fault = faults()[call];
        if (fault === 'refuse') return reply.status(500).send();
        if (fault === 'stall') return once(reply.raw, 'close');
        const entry = act(params.id, body);
        if (fault === 'lose_reply') reply.raw.destroy();
        return entry
          ? { ...entry, url: pageUrl(entry.id) }
          : reply.status(404).send();
      },
    });
  }

  const move = (from: Entry['status'], to: Entry['status']) => (id: string) => {
    const entry = ledger.find(id);
    return entry?.status === from
      ? ledger.save({ ...entry, status: to })
      : entry;
  };

  serve(
    'create',
    'PUT',
    '/checkouts/:id',
    (id, body) =>
      ledger.find(id) ??
      ledger.save({
        ...orderSchema.parse(body),
        id,
        reference: referenceOf(id),
        status: 'open',
      }),
  );
  serve('read', 'GET', '/checkouts/:id', ledger.find);
  serve('cancel', 'POST', '/checkouts/:id/cancel', move('open', 'cancelled'));
  serve('refund', 'POST', '/checkouts/:id/refund', move('paid', 'refunded'));
}
