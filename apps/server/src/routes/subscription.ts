import { zValidator } from '@hono/zod-validator';
import {
  verifySubscriptionRequestSchema,
  type VerifySubscriptionResponse,
} from '@quiltday/contracts/subscription';
import { Hono } from 'hono';
import { limitBodySize, throwIfInvalid } from '../middleware/validation';
import type { VerifyReceipt } from '../providers/receiptVerifier';

const MAX_BODY_BYTES = 16 * 1024;

export function createSubscriptionRoutes({ verifyReceipt }: { verifyReceipt: VerifyReceipt }): Hono {
  return new Hono().post(
    '/subscription/verify',
    limitBodySize(MAX_BODY_BYTES),
    zValidator('json', verifySubscriptionRequestSchema, throwIfInvalid),
    async (context) => {
      const subscription = await verifyReceipt(context.req.valid('json').proof);
      const body: VerifySubscriptionResponse =
        subscription === null
          ? { isPro: false, expires: null }
          : { isPro: true, expires: subscription.expires };
      return context.json(body);
    },
  );
}
