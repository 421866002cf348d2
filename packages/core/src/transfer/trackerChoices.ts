import { SYMPTOMS, type Symptom } from '../diary/ratings';
import type { ImportFile, Observation } from './importFile';

/** The trackers whose highest rating becomes each symptom. */
export type TrackerChoices = Record<Symptom, readonly string[]>;

const DEFAULT_TRACKER_PATTERNS: Record<Symptom, RegExp> = {
  pain: /pain|ache/i,
  fatigue: /fatigue/i,
  fog: /fog/i,
};

export function isDefaultTracker(tracker: string): boolean {
  return SYMPTOMS.some((symptom) => DEFAULT_TRACKER_PATTERNS[symptom].test(tracker));
}

/** The file's symptom trackers in alphabetical order. A diary CSV has none. */
export function listTrackers(file: ImportFile): string[] {
  const trackers = new Set(file.trackerRatings.map(({ tracker }) => tracker));
  return [...trackers].sort((left, right) => (left.toLowerCase() < right.toLowerCase() ? -1 : 1));
}

export function getDefaultChoices(file: ImportFile): TrackerChoices {
  const trackers = listTrackers(file);
  const listMatches = (symptom: Symptom): string[] =>
    trackers.filter((tracker) => DEFAULT_TRACKER_PATTERNS[symptom].test(tracker));
  return { pain: listMatches('pain'), fatigue: listMatches('fatigue'), fog: listMatches('fog') };
}

export function listChosenObservations(file: ImportFile, choices: TrackerChoices): Observation[] {
  return SYMPTOMS.flatMap((symptom) => {
    const chosenTrackers = new Set(choices[symptom]);
    return file.trackerRatings
      .filter(({ tracker }) => chosenTrackers.has(tracker))
      .map(({ date, slot, rating }) => ({ date, slot, values: { [symptom]: rating } }));
  });
}
