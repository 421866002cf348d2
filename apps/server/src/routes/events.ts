import { zValidator } from '@hono/zod-validator';
import { eventRequestSchema } from '@quiltday/contracts/events';
import { Hono } from 'hono';
import type { Logger } from 'pino';
import { limitBodySize, throwIfInvalid } from '../middleware/validation';

const MAX_BODY_BYTES = 256;

export function createEventRoutes({ logger }: { logger: Logger }): Hono {
  return new Hono().post(
    '/events',
    limitBodySize(MAX_BODY_BYTES),
    zValidator('json', eventRequestSchema, throwIfInvalid),
    (context) => {
      logger.info({ event: context.req.valid('json').name }, 'event');
      return context.body(null, 204);
    },
  );
}
