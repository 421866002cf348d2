import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** The absolute paths of the files below `directory` whose name ends with `extension`. */
export async function listFiles(directory: string, extension: string): Promise<string[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => path.join(directory, relativePath))
    .sort();
}

/** Calls `operation` with a new directory, which is deleted afterwards. */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'quiltday-check-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
