import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import { UpstreamError } from '../errors';
import { runWithTimeout } from '../timeout';
import { AppleApiClient, type AppleCredentials } from './appleApiClient';
import { toActiveSubscription, type ActiveSubscription, type VerifyReceipt } from './receiptVerifier';

const SERVICE_NAME = 'the App Store';

const UNKNOWN_PURCHASE_ERRORS: readonly (number | null)[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

interface AppleOptions extends AppleCredentials {
  appId: number;
  rootCertificate: Buffer;
  /** Checks each signing certificate's revocation status with Apple, over OCSP. */
  enableOnlineChecks: boolean;
  productionUrl: string;
  sandboxUrl: string;
  productIds: readonly string[];
  timeoutMs: number;
  getTime: () => Instant;
}

interface StoreEnvironment {
  name: Environment;
  baseUrl: string;
  verifier: SignedDataVerifier;
}

function createStoreEnvironment(options: AppleOptions, name: Environment, baseUrl: string): StoreEnvironment {
  const { rootCertificate, enableOnlineChecks, bundleId, appId } = options;
  const verifier = new SignedDataVerifier([rootCertificate], enableOnlineChecks, name, bundleId, appId);
  return { name, baseUrl, verifier };
}

/** Null when `signedTransaction` is forged, or belongs to another app or environment. */
async function decodeProof(
  verifier: SignedDataVerifier,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    const isRejected =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isRejected) return null;
    throw error;
  }
}

// SignedDataVerifier accepts refunded transactions and unknown products, so both are checked here.
async function getEntitlementExpiry(
  { productIds }: AppleOptions,
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<Instant | null> {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (transaction.revocationDate !== undefined || !productIds.includes(transaction.productId ?? ''))
    return null;
  if (status === Status.ACTIVE) return transaction.expiresDate ?? null;
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return renewal.gracePeriodExpiresDate ?? null;
}

// The proof is a snapshot. Only the API knows of later renewals, refunds and grace periods.
async function fetchSubscription(
  options: AppleOptions,
  { name, baseUrl, verifier }: StoreEnvironment,
  originalTransactionId: string,
  signal: AbortSignal,
): Promise<ActiveSubscription | null> {
  const client = new AppleApiClient(options, name, baseUrl, signal);
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const items = groups.flatMap((group) => group.lastTransactions ?? []);
  const expiryTimes = await Promise.all(items.map((item) => getEntitlementExpiry(options, verifier, item)));
  const subscriptionId = `apple:${name}:${originalTransactionId}`;
  return toActiveSubscription(subscriptionId, dropMissing(expiryTimes), options.getTime());
}

function handleStoreError(error: unknown): null {
  if (!(error instanceof APIException)) throw new UpstreamError(SERVICE_NAME);
  if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) return null;
  throw new UpstreamError(SERVICE_NAME, error.httpStatusCode);
}

export function createAppleVerifier(options: AppleOptions): VerifyReceipt<string> {
  // App Review purchases in Sandbox. Never add Xcode or LocalTesting: they skip the signature check.
  const environments = [
    createStoreEnvironment(options, Environment.PRODUCTION, options.productionUrl),
    createStoreEnvironment(options, Environment.SANDBOX, options.sandboxUrl),
  ];

  async function verifyProof(
    signedTransaction: string,
    signal: AbortSignal,
  ): Promise<ActiveSubscription | null> {
    for (const environment of environments) {
      const proof = await decodeProof(environment.verifier, signedTransaction);
      if (proof?.originalTransactionId !== undefined) {
        return fetchSubscription(options, environment, proof.originalTransactionId, signal);
      }
    }
    return null;
  }

  return (signedTransaction) =>
    runWithTimeout(options.timeoutMs, (signal) =>
      verifyProof(signedTransaction, signal).catch(handleStoreError),
    );
}
