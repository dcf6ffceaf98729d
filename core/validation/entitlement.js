import {z} from 'zod';
import {PLANS} from '../access/index.js';

export const receiptSchema = z.object({
  receipt: z.string().min(1).max(100_000),
});

export const openedEntriesSchema = z.object({
  opened: z.array(z.object({entryId: z.int(), at: z.iso.datetime()})).max(20),
});

/** What the operator's receipt module reports of a genuine receipt. */
export const storeSubscriptionSchema = z.object({
  id: z.string().min(1),
  state: z.enum(['paid', 'pending', 'refunded']),
  plan: z.enum(PLANS),
  purchasedAt: z.coerce.date(),
  paidUntil: z.coerce.date(),
  willRenew: z.boolean(),
});
