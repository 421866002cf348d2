import { z } from 'zod';

/** The last verified status. It is kept after a lapse, with `proExpires` in the past. */
export const storedSubscriptionSchema = z.object({ proExpires: z.number() });

export type StoredSubscription = z.infer<typeof storedSubscriptionSchema>;
