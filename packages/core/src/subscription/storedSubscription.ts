import { z } from 'zod';

export const storedSubscriptionSchema = z.object({ proExpires: z.number() });
