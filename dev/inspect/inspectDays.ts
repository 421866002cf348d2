import { readDiaryFile } from './readDiaryFile';

/** The daily values of the file's logged days, oldest first. */
export function inspectDays(fileText: string): unknown[] {
  const loggedDays = readDiaryFile(fileText).summaries.filter((summary) => summary.isLogged);
  return loggedDays.map(
    ({ date, pain, fatigue, fog, sleepQuality, sleepHours, regionCount, tags, notes }) => ({
      date,
      pain,
      fatigue,
      fog,
      sleepQuality,
      sleepHours,
      regionCount,
      tags,
      notes,
    }),
  );
}
