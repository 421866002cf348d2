import fc from 'fast-check';
import { afterEach } from 'vitest';

const DEFAULT_TIME_ZONE = 'Europe/London';

fc.configureGlobal({ seed: 20270108, numRuns: 100 });

process.env.TZ = DEFAULT_TIME_ZONE;
afterEach(() => {
  process.env.TZ = DEFAULT_TIME_ZONE;
});
