/** What a query provides and a write, or a notice from the server, makes stale. */
export const TAGS = [
  'Candidacy',
  'Card',
  'Document',
  'Door',
  'Event',
  'Me',
  'Movement',
  'News',
  'Notification',
  'Payment',
  'Report',
  'Support',
  'Thread',
  'Ticket',
] as const;
export type Tag = (typeof TAGS)[number];
