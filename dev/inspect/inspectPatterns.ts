import { findPatterns } from '@quiltday/core/insights/patterns/findPatterns';
import { readDiaryFile } from './readDiaryFile';

/** The cards that the app shows on the file's last date, strongest first. */
export function inspectPatterns(fileText: string): unknown[] {
  const file = readDiaryFile(fileText);
  return findPatterns(file, file.lastDate).patterns.map(
    ({ factor, metric, lagDays, effectPct, nWith, nWithout, pValue }) => ({
      factor,
      metric,
      lagDays,
      effectPct,
      nWith,
      nWithout,
      pValue,
    }),
  );
}
