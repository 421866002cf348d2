import { listPastScores } from '@quiltday/core/insights/forecast/forecast';
import { readDiaryFile } from './readDiaryFile';

/** For each date of the file, the score that the app would have shown on the evening before. */
export function inspectForecasts(fileText: string): unknown[] {
  const file = readDiaryFile(fileText);
  return listPastScores(file, file.lastDate);
}
