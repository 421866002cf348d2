import { findFlares } from '@quiltday/core/insights/flares/findFlares';
import { readDiaryFile } from './readDiaryFile';

/** The flares up to the file's last date, oldest first. */
export function inspectFlares(fileText: string): unknown[] {
  const { summaries, lastDate } = readDiaryFile(fileText);
  return findFlares(summaries, lastDate).map(({ startDate, endDate, peakPain }) => ({
    startDate,
    endDate,
    peakPain,
  }));
}
