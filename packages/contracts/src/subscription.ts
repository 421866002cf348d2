import { z } from 'zod';

/** Evidence of a purchase, issued by the store and checked by the server on each use. */
export const storeProofSchema = z.discriminatedUnion('store', [
  z.strictObject({
    store: z.literal('apple'),
    /** StoreKit 2's `jwsRepresentation`, which embeds a chain of three certificates. */
    signedTransaction: z.string().min(1).max(16_000),
  }),
  z.strictObject({
    store: z.literal('google'),
    purchaseToken: z.string().min(1).max(4000),
  }),
]);

export type StoreProof = z.infer<typeof storeProofSchema>;

/** Request body of `POST /subscription/verify`. */
export const verifySubscriptionRequestSchema = z.strictObject({ proof: storeProofSchema });

/** A store's definite answer. An unreachable store is an error response, never `isPro: false`. */
export const verifySubscriptionResponseSchema = z.discriminatedUnion('isPro', [
  z.object({
    isPro: z.literal(true),
    /** Epoch milliseconds, including any billing grace period. */
    expires: z.number(),
  }),
  z.object({ isPro: z.literal(false), expires: z.null() }),
]);

export type VerifySubscriptionResponse = z.infer<typeof verifySubscriptionResponseSchema>;
