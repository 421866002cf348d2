import { describe, expect, it } from 'vitest';
import { createVersion1Json } from '../../test/backupFixtures';
import { parseBackup } from './backupFile';

function getRefusalMessage(text: string) {
  const result = parseBackup(text);
  return result.kind === 'refused' ? result.message : null;
}

function createEditedFile(edit: (json: ReturnType<typeof createVersion1Json>) => void) {
  const json = createVersion1Json();
  edit(json);
  return JSON.stringify(json);
}

const VERSION_1_TEXT = JSON.stringify(createVersion1Json());

describe('parseBackup', () => {
  it('reads every record of a version 1 file', () => {
    const { preferences, tables } = createVersion1Json();
    expect(parseBackup(VERSION_1_TEXT)).toMatchObject({
      kind: 'backup',
      backup: { createdAt: Date.UTC(2027, 0, 6, 20), preferences, tables },
    });
  });

  it('ignores a byte order mark', () => {
    expect(parseBackup(`\uFEFF${VERSION_1_TEXT}`).kind).toBe('backup');
  });

  it('refuses an empty file', () => {
    expect(getRefusalMessage('')).toBe('This file is empty.');
  });

  it.each([30, 1000, VERSION_1_TEXT.length - 1])('refuses a file truncated to %i characters', (length) => {
    expect(getRefusalMessage(VERSION_1_TEXT.slice(0, length))).toContain('This backup is incomplete');
  });

  it.each(['date,pain\n2027-01-05,4', '{"format":"other-app","version":1}', '[]', 'null'])(
    'refuses the foreign file %j',
    (text) => {
      expect(getRefusalMessage(text)).toContain('This is not a Quiltday backup');
    },
  );

  it('refuses a newer version whatever else it holds', () => {
    expect(getRefusalMessage('{"format":"quiltday-backup","version":2}')).toContain(
      'newer version of Quiltday',
    );
  });

  it('names an invalid third medication and its field', () => {
    const text = createEditedFile(({ tables }) => Object.assign(tables.medications[2]!, { name: '' }));
    expect(getRefusalMessage(text)).toContain('medication 3 has no valid “name”');
  });

  it('refuses a rating out of range', () => {
    const text = createEditedFile(({ tables }) => Object.assign(tables.entries[0]!, { sleepQuality: 11 }));
    expect(getRefusalMessage(text)).toContain('diary entry 1 has no valid “sleep quality”');
  });

  it('refuses a missing table instead of restoring it as empty', () => {
    const text = createEditedFile(({ tables }) => Object.assign(tables, { doseLogs: undefined }));
    expect(getRefusalMessage(text)).toContain('its dose list is missing');
  });

  it('refuses an unknown table instead of dropping it', () => {
    const text = createEditedFile(({ tables }) => Object.assign(tables, { photos: [{}] }));
    expect(getRefusalMessage(text)).toContain('This backup is damaged');
  });

  it('refuses two entries for one date and slot', () => {
    const text = createEditedFile(({ tables }) =>
      Object.assign(tables.entries[1]!, { date: '2027-01-04', slot: 'morning' }),
    );
    expect(getRefusalMessage(text)).toContain('diary entry 2 repeats an earlier one');
  });

  it('refuses two logs of one scheduled dose', () => {
    const text = createEditedFile(({ tables }) =>
      tables.doseLogs.push({ ...tables.doseLogs[0]!, id: 'dose-4' }),
    );
    expect(getRefusalMessage(text)).toContain('dose 4 repeats an earlier one');
  });

  it('refuses a row whose parent is missing', () => {
    const text = createEditedFile(({ tables }) => tables.medications.pop());
    expect(getRefusalMessage(text)).toContain('the medication of medication schedule 4 is missing');
  });

  it('refuses an evening log time that precedes the morning', () => {
    const text = createEditedFile(({ preferences }) => Object.assign(preferences, { eveningTime: '06:00' }));
    expect(getRefusalMessage(text)).toContain('no valid “evening time”');
  });
});
