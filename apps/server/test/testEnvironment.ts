import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createAppleSigner, generatePemKeyPair } from './appleSigner';

const { rootCertificate } = createAppleSigner();
const { privateKey } = generatePemKeyPair();

/** A complete server environment with generated keys, in which every service address is `upstreamUrl`. */
export function createTestEnvironment(upstreamUrl: string) {
  const keyDirectory = mkdtempSync(join(tmpdir(), 'quiltday-keys-'));
  onTestFinished(() => rmSync(keyDirectory, { recursive: true }));

  function writeKeyFile(fileName: string, content: string | Buffer) {
    const path = join(keyDirectory, fileName);
    writeFileSync(path, content);
    return path;
  }

  const serviceAccount = { client_email: 'server@example.com', private_key: privateKey };
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXY_COUNT: '0',
    OPEN_METEO_API_KEY: 'test-weather-key',
    OPEN_METEO_FORECAST_URL: upstreamUrl,
    OPEN_METEO_GEOCODING_URL: upstreamUrl,
    BRIEF_API_KEY: 'test-brief-key',
    BRIEF_API_URL: upstreamUrl,
    BRIEF_MODEL: 'test-model',
    APPLE_BUNDLE_ID: 'com.example.app',
    APPLE_APP_ID: '1',
    APPLE_ISSUER_ID: 'test-issuer',
    APPLE_KEY_ID: 'test-key-id',
    APPLE_PRIVATE_KEY_FILE: writeKeyFile('key.p8', privateKey),
    APPLE_ROOT_CERTIFICATE_FILE: writeKeyFile('root.cer', rootCertificate),
    APPLE_PRODUCTION_URL: upstreamUrl,
    APPLE_SANDBOX_URL: upstreamUrl,
    GOOGLE_PACKAGE_NAME: 'com.example.app',
    GOOGLE_SERVICE_ACCOUNT_FILE: writeKeyFile('account.json', JSON.stringify(serviceAccount)),
    GOOGLE_PUBLISHER_URL: upstreamUrl,
  };
}
