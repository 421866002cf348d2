import backupVersion1 from './fixtures/backupVersion1.json';

/** A mutable copy of a version 1 file with rows in every table. Never edit the file after a release. */
export function createVersion1Json() {
  return structuredClone(backupVersion1);
}
