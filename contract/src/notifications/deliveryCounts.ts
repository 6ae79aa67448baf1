import { z } from 'zod';

/** What became of one sending, in people. Those from `pending` to `unneeded` add up to `total`. */
export const deliveryCountsSchema = z.object({
  /** From 0 to 1, which it reaches when everyone has been tried or held once. */
  progress: z.number(),
  /** A broadcast's total grows as it proceeds. */
  total: z.int(),
  pending: z.int(),
  /** Accepted by the gateway for at least one of the person's phones. */
  handed: z.int(),
  /** Waiting for quiet hours to end. */
  held: z.int(),
  retrying: z.int(),
  topic_off: z.int(),
  no_device: z.int(),
  failed: z.int(),
  /** Read in the app, or no longer true, before its push could go. */
  unneeded: z.int(),
  mailed: z.int(),
});
export type DeliveryCounts = z.infer<typeof deliveryCountsSchema>;
