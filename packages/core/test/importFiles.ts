import { summarizeDays } from '../src/diary/daySummary';
import { buildDiaryRecords } from '../src/transfer/buildDiaryRecords';
import type { ImportAnswers } from '../src/transfer/importFile';
import { readImportFile } from '../src/transfer/readImportFile';
import { getDefaultChoices } from '../src/transfer/trackerChoices';

export const IMPORTED_AT = Date.UTC(2027, 0, 7, 20);

export function readImportResult(text: string, answers: ImportAnswers = {}) {
  return readImportFile(text, { logTimes: { morningTime: '08:00', eveningTime: '20:00' }, ...answers });
}

export function readValidFile(text: string, answers?: ImportAnswers) {
  const result = readImportResult(text, answers);
  if (result.kind !== 'content') throw new Error(`Expected content, got ${result.kind}: ${result.message}`);
  return result;
}

export function readRefusalMessage(text: string) {
  const result = readImportResult(text);
  if (result.kind !== 'refused') throw new Error(`Expected a refusal, got ${result.kind}`);
  return result.message;
}

export function readRecords(text: string, answers?: ImportAnswers) {
  const file = readValidFile(text, answers);
  return buildDiaryRecords(file, getDefaultChoices(file), IMPORTED_AT);
}

export function readSummaries(text: string, answers?: ImportAnswers) {
  return summarizeDays(readRecords(text, answers).diaryDays);
}
