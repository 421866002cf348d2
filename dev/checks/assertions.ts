import { inspect, isDeepStrictEqual } from 'node:util';

export interface Assertion {
  subject: string;
  /** Null when the assertion holds. */
  failure: string | null;
}

function formatValue(value: unknown): string {
  return inspect(value, { depth: null, breakLength: Infinity, compact: true });
}

export function expectEqual(subject: string, actual: unknown, expected: unknown): Assertion {
  const failure = `expected ${formatValue(expected)}, found ${formatValue(actual)}`;
  return { subject, failure: isDeepStrictEqual(actual, expected) ? null : failure };
}

export function expectIncluded(
  subject: string,
  actual: readonly unknown[],
  expected: readonly string[],
): Assertion {
  const missingValues = expected.filter((value) => !actual.includes(value));
  return { subject, failure: missingValues.length === 0 ? null : `missing ${formatValue(missingValues)}` };
}

/** Ignores order and duplicates. */
export function expectSameMembers(
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): Assertion {
  const unexpectedValues = actual.filter((value) => !expected.includes(value));
  if (unexpectedValues.length > 0) return { subject, failure: `unexpected ${formatValue(unexpectedValues)}` };
  return expectIncluded(subject, actual, expected);
}

/** Prints each failure and a summary. Sets the exit code to 1 if any assertion failed. */
export function reportAssertions(checkName: string, assertions: readonly Assertion[]): void {
  const failedAssertions = assertions.filter((assertion) => assertion.failure !== null);
  for (const { subject, failure } of failedAssertions) console.error(`FAIL ${subject}: ${failure}`);
  console.log(`${checkName}: ${assertions.length - failedAssertions.length} of ${assertions.length} passed`);
  if (failedAssertions.length > 0) process.exitCode = 1;
}
