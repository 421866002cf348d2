import { z } from 'zod';

export const savedLocationSchema = z.object({ lat: z.number(), lon: z.number() });
