import { auth } from '@googleapis/androidpublisher';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { PRODUCT_IDS } from '@quiltday/core/subscription/products';
import type { Providers } from './app';
import type { Config } from './config';
import { createAnthropicBrief } from './providers/anthropicBrief';
import { createAppleVerifier } from './providers/appleReceipts';
import { createCachedWeather } from './providers/cachedWeather';
import { createGoogleVerifier } from './providers/googleReceipts';
import { createOpenMeteo } from './providers/openMeteo';
import { combineStoreVerifiers } from './providers/receiptVerifier';

// Under the phone's default timeout of 10 s, so that the phone receives the error response.
const UPSTREAM_TIMEOUT_MS = 8000;

export function createProviders(config: Config, getTime: () => Instant): Providers {
  const openMeteo = createOpenMeteo({
    apiKey: config.OPEN_METEO_API_KEY,
    forecastUrl: config.OPEN_METEO_FORECAST_URL,
    geocodingUrl: config.OPEN_METEO_GEOCODING_URL,
    timeoutMs: UPSTREAM_TIMEOUT_MS,
  });

  const storeOptions = { productIds: Object.values(PRODUCT_IDS), timeoutMs: UPSTREAM_TIMEOUT_MS, getTime };
  const verifyAppleReceipt = createAppleVerifier({
    ...storeOptions,
    bundleId: config.APPLE_BUNDLE_ID,
    appId: config.APPLE_APP_ID,
    issuerId: config.APPLE_ISSUER_ID,
    keyId: config.APPLE_KEY_ID,
    privateKey: config.APPLE_PRIVATE_KEY_FILE,
    rootCertificate: config.APPLE_ROOT_CERTIFICATE_FILE,
    enableOnlineChecks: true,
    productionUrl: config.APPLE_PRODUCTION_URL,
    sandboxUrl: config.APPLE_SANDBOX_URL,
  });
  const verifyGoogleReceipt = createGoogleVerifier({
    ...storeOptions,
    packageName: config.GOOGLE_PACKAGE_NAME,
    baseUrl: config.GOOGLE_PUBLISHER_URL,
    authClient: new auth.JWT({
      email: config.GOOGLE_SERVICE_ACCOUNT_FILE.client_email,
      key: config.GOOGLE_SERVICE_ACCOUNT_FILE.private_key,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    }),
  });

  return {
    weather: createCachedWeather(openMeteo, { getTime }),
    verifyReceipt: combineStoreVerifiers(verifyAppleReceipt, verifyGoogleReceipt),
    generateBrief: createAnthropicBrief({
      apiKey: config.BRIEF_API_KEY,
      baseUrl: config.BRIEF_API_URL,
      model: config.BRIEF_MODEL,
    }),
  };
}
