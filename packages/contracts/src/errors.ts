import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalidRequest',
  'unauthorized',
  'notSubscribed',
  'notFound',
  'payloadTooLarge',
  'rateLimited',
  'briefLimitReached',
  'briefRefused',
  'briefInvalid',
  'upstreamUnavailable',
  'upstreamTimeout',
  'internalError',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The body of every 4xx and 5xx response. `message` is for developers and is never shown in the app. */
export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
