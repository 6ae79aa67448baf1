import { SECOND } from '@arengo/contract/time';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** The gateway's word that this checkout has changed. */
export function signedWebhook(
  id: string,
  secret: string,
): { body: string; headers: Record<string, string> } {
  const body = JSON.stringify({ type: 'checkout.updated', data: { id } });
  const messageId = randomUUID();
  const sentAt = new Date();
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
      'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
    },
  };
}
