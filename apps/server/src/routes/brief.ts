import { zValidator } from '@hono/zod-validator';
import { briefRequestSchema, briefResponseSchema } from '@quiltday/contracts/brief';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import type { BriefContent } from '@quiltday/core/report/brief/brief';
import { buildBriefPrompt, type BriefPrompt } from '@quiltday/core/report/brief/briefPrompt';
import { findInventedNumbers } from '@quiltday/core/report/brief/numberCheck';
import { Hono } from 'hono';
import { createBriefQuota } from '../briefQuota';
import { ApiError } from '../errors';
import type { Limits } from '../limits';
import { createRateLimiter } from '../middleware/rateLimit';
import { limitBodySize, throwIfInvalid } from '../middleware/validation';
import type { BriefCompletion, GenerateBrief } from '../providers/briefProvider';
import type { VerifyReceipt } from '../providers/receiptVerifier';
import { runWithTimeout } from '../timeout';

const MAX_BODY_BYTES = 128 * 1024;

interface BriefRouteOptions {
  verifyReceipt: VerifyReceipt;
  generateBrief: GenerateBrief;
  limits: Limits;
  getTime: () => Instant;
}

function parseBrief(text: string): BriefContent {
  try {
    return briefResponseSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('briefInvalid', 'The model output does not match the brief schema.');
  }
}

function validateCompletion(completion: BriefCompletion, prompt: BriefPrompt): BriefContent {
  if (completion.kind === 'refused') throw new ApiError('briefRefused', 'The model refused the request.');
  if (completion.kind === 'incomplete') throw new ApiError('briefInvalid', 'The model output is incomplete.');
  const brief = parseBrief(completion.text);
  if (findInventedNumbers(brief, prompt).length > 0) {
    throw new ApiError('briefInvalid', 'The model output contains a number that is not in the prompt.');
  }
  return brief;
}

export function createBriefRoutes({
  verifyReceipt,
  generateBrief,
  limits,
  getTime,
}: BriefRouteOptions): Hono {
  const enforceAttemptLimit = createRateLimiter(limits.briefAttemptsPerSubscription);
  const runWithinQuota = createBriefQuota(limits.briefsPerMonth, getTime);

  return new Hono().post(
    '/brief',
    limitBodySize(MAX_BODY_BYTES),
    zValidator('json', briefRequestSchema, throwIfInvalid),
    (context) =>
      runWithTimeout(limits.briefTimeoutMs, async (timeoutSignal) => {
        const { proof, records } = context.req.valid('json');
        const signal = AbortSignal.any([timeoutSignal, context.req.raw.signal]);

        const subscription = await verifyReceipt(proof);
        if (subscription === null)
          throw new ApiError('notSubscribed', 'The proof has no active subscription.');
        await enforceAttemptLimit(context, subscription.id);

        const prompt = buildBriefPrompt(records);
        const brief = await runWithinQuota(subscription.id, async () =>
          validateCompletion(await generateBrief(prompt, signal), prompt),
        );
        return context.json(brief);
      }),
  );
}
