import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createTestEnvironment } from '../test/testEnvironment';
import { parseConfig } from './config';

function parseWithOverrides(overrides: Record<string, string>) {
  return parseConfig({ ...createTestEnvironment('http://127.0.0.1'), ...overrides });
}

describe('parseConfig', () => {
  it('names as missing exactly the variables that .env.example leaves empty', () => {
    const example = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
    const requiredNames = example.match(/^\w+(?==$)/gm) ?? [];
    expect(parseConfig({})).toEqual({
      kind: 'invalid',
      problems: requiredNames.map((name) => `${name}: is not set`),
    });
  });

  it.each([
    ['BRIEF_API_KEY', '', 'is not set'],
    ['TRUSTED_PROXY_COUNT', 'one', 'must be a non-negative integer'],
    ['BRIEF_API_URL', 'localhost', 'Invalid URL'],
    ['APPLE_PRIVATE_KEY_FILE', 'missing.p8', '"missing.p8" is not a readable PEM private key'],
    ['APPLE_ROOT_CERTIFICATE_FILE', 'package.json', '"package.json" is not a readable X.509 certificate'],
    ['GOOGLE_SERVICE_ACCOUNT_FILE', 'package.json', '"package.json" is not a readable service account key'],
  ])('rejects %s=%s', (name, value, expectedProblem) => {
    expect(parseWithOverrides({ [name]: value })).toEqual({
      kind: 'invalid',
      problems: [`${name}: ${expectedProblem}`],
    });
  });

  it('uses the default for an empty optional variable', () => {
    expect(parseWithOverrides({ PORT: '' })).toMatchObject({ config: { PORT: 8080 } });
  });

  it('removes the trailing slash of a service address', () => {
    const result = parseWithOverrides({ BRIEF_API_URL: 'http://127.0.0.1/' });
    expect(result).toMatchObject({ config: { BRIEF_API_URL: 'http://127.0.0.1' } });
  });
});
