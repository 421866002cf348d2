import { groupByKey } from '../collections/groupByKey';
import { MAX_NOTE_LENGTH } from '../diary/entry';
import { dropMissing } from '../statistics/descriptive';
import { formatNumber } from '../text/formatNumber';
import type { Observation } from './importFile';
import { RefusalError } from './refusal';

/** The distinct notes of `observations`, one to a line. Null when there is none. */
export function joinNotes(observations: readonly Observation[]): string | null {
  const notes = new Set(dropMissing(observations.map(({ values }) => values.note)));
  return notes.size > 0 ? [...notes].join('\n') : null;
}

/** Throws a RefusalError when the notes of one date and slot would exceed MAX_NOTE_LENGTH. */
export function assertJoinedNotesFit(observations: readonly Observation[]): void {
  const noteObservations = observations.filter(({ values }) => values.note);
  const observationsByEntry = groupByKey(noteObservations, ({ date, slot }) => `${date} (${slot})`);
  for (const [entryLabel, group] of observationsByEntry) {
    if ((joinNotes(group)?.length ?? 0) <= MAX_NOTE_LENGTH) continue;
    throw new RefusalError(
      `The notes for ${entryLabel} add up to more than ${formatNumber(MAX_NOTE_LENGTH)} characters. Shorten them and retry.`,
    );
  }
}
