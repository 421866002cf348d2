import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const requiredTextSchema = z.string({ error: 'is not set' });
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const integerSchema = requiredTextSchema.regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** A path whose file is read and parsed at startup, so that a bad key does not first fail on a purchase. */
function createFileSchema<Content>(
  description: string,
  parseContent: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return requiredTextSchema.transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      // The original message may quote the file, which holds a secret.
      context.addIssue(`"${path}" is not a readable ${description}`);
      return z.NEVER;
    }
  });
}

const configSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: integerSchema.pipe(z.int().max(65_535)).default(8080),
  TRUSTED_PROXY_COUNT: integerSchema,

  OPEN_METEO_API_KEY: requiredTextSchema,
  OPEN_METEO_FORECAST_URL: baseUrlSchema.default('https://customer-api.open-meteo.com'),
  OPEN_METEO_GEOCODING_URL: baseUrlSchema.default('https://customer-geocoding-api.open-meteo.com'),

  BRIEF_API_KEY: requiredTextSchema,
  BRIEF_API_URL: baseUrlSchema.default('https://api.anthropic.com'),
  BRIEF_MODEL: z.string().default('claude-sonnet-5-6'),

  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_APP_ID: integerSchema,
  APPLE_ISSUER_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY_FILE: createFileSchema('PEM private key', (bytes) =>
    createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'X.509 certificate',
    (bytes) => new X509Certificate(bytes).raw,
  ),
  APPLE_PRODUCTION_URL: baseUrlSchema.default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: baseUrlSchema.default('https://api.storekit-sandbox.apple.com'),

  GOOGLE_PACKAGE_NAME: requiredTextSchema,
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema('service account key', (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
  GOOGLE_PUBLISHER_URL: baseUrlSchema.default('https://androidpublisher.googleapis.com'),
});

/** Each `_FILE` key holds the parsed content of its file. */
export type Config = z.infer<typeof configSchema>;

type ConfigResult = { kind: 'valid'; config: Config } | { kind: 'invalid'; problems: string[] };

/** An empty variable counts as unset. Each problem names its variable. */
export function parseConfig(environment: Record<string, string | undefined>): ConfigResult {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = configSchema.safeParse(variables);
  if (result.success) return { kind: 'valid', config: result.data };
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  return { kind: 'invalid', problems };
}
