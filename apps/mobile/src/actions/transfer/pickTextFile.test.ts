import { describe, expect, it, vi } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestFiles } from '../../../test/testFiles';
import type { PickedFile } from '../../types/fileService';
import { pickTextFile } from './pickTextFile';

async function pickFile(overrides: Partial<PickedFile>) {
  const files = createTestFiles();
  files.setPickedFile({
    name: 'diary.csv',
    sizeBytes: 9,
    readText: async () => 'date,pain',
    release: () => {},
    ...overrides,
  });
  return pickTextFile({ ...(await createTestContext()), files });
}

describe('pickTextFile', () => {
  it('reads a file of exactly 50 MB', async () => {
    expect(await pickFile({ sizeBytes: 50_000_000 })).toEqual({
      kind: 'picked',
      name: 'diary.csv',
      text: 'date,pain',
    });
  });

  it('refuses a larger file before reading it', async () => {
    const readText = vi.fn();
    const result = await pickFile({ sizeBytes: 50_000_001, readText });
    expect(result).toEqual({ kind: 'refused', message: expect.stringContaining('50 MB') });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file that cannot be decoded', async () => {
    const result = await pickFile({ readText: () => Promise.reject(new Error('Unknown text encoding')) });
    expect(result).toEqual({ kind: 'refused', message: expect.stringContaining('CSV UTF-8') });
  });

  it.each([9, 50_000_001])('releases the cached copy of a file of %i bytes', async (sizeBytes) => {
    const release = vi.fn();
    await pickFile({ sizeBytes, release });
    expect(release).toHaveBeenCalledOnce();
  });

  it('reports a cancelled picker', async () => {
    expect(await pickTextFile({ ...(await createTestContext()), files: createTestFiles() })).toEqual({
      kind: 'cancelled',
    });
  });
});
