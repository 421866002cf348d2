import { expect, it } from 'vitest';
import { checkBundle, type Bundle } from './bundleRules';

const ENTRY_PATH = '/apps/mobile/index.ts';

function listFailedSubjects(overrides: Partial<Bundle>) {
  return checkBundle({ platform: 'ios', sizeBytes: 1000, sourcePaths: [ENTRY_PATH], ...overrides })
    .filter((assertion) => assertion.failure !== null)
    .map((assertion) => assertion.subject);
}

it('accepts a bundle of exactly 6.5 MB', () => {
  expect(listFailedSubjects({ sizeBytes: 6_500_000 })).toEqual([]);
});

it('rejects a bundle one byte over 6.5 MB', () => {
  expect(listFailedSubjects({ sizeBytes: 6_500_001 })).toEqual(['ios bundle size']);
});

it('rejects a bundle that contains a file from dev/', () => {
  const sourcePaths = [ENTRY_PATH, '/dev/services/devClock.ts'];
  expect(listFailedSubjects({ sourcePaths })).toEqual(['ios bundle sources in dev/']);
});

it("accepts a library's own directory named dev", () => {
  expect(listFailedSubjects({ sourcePaths: [ENTRY_PATH, '/node_modules/library/dev/index.js'] })).toEqual([]);
});

it('rejects a source map that does not list the production entry point', () => {
  expect(listFailedSubjects({ sourcePaths: ['index.ts'] })).toEqual(['ios bundle sources']);
});
