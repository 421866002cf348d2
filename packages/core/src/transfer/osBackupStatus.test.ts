import { describe, expect, it } from 'vitest';
import { getOsBackupStatus } from './osBackupStatus';

describe('getOsBackupStatus', () => {
  it.each([
    [20_000_000, 'included'],
    [20_000_001, 'nearQuota'],
    [25_000_000, 'nearQuota'],
    [25_000_001, 'overQuota'],
  ])('classes %i bytes on Android as %s', (sizeBytes, expectedKind) => {
    expect(getOsBackupStatus(sizeBytes, 'android').kind).toBe(expectedKind);
  });

  it('applies no quota on iOS', () => {
    expect(getOsBackupStatus(30_000_000, 'ios').kind).toBe('included');
  });

  it.each([
    [204_800, '(205 KB)'],
    [12_700_000, '(12.7 MB)'],
  ])('states %i bytes as %s', (sizeBytes, expectedText) => {
    expect(getOsBackupStatus(sizeBytes, 'ios').message).toContain(expectedText);
  });
});
