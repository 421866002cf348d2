import { isInRange } from '../../calendar/day';
import { isPeriodRelatedTag } from '../../diary/tags';
import { getFactorTag, isTagFactor } from '../../insights/patterns/factors';
import type { MedicationSummary } from '../../medications/medicationSummary';
import type { PeriodRecords } from '../periodRecords';
import { TOP_PATTERN_COUNT } from '../periodSummary';
import { buildPeriodRecords, type ReportSources } from '../reportSources';

/** A stop reason is free text, so it is treated as a note. */
function removeStopReasons(medication: MedicationSummary): MedicationSummary {
  const changes = medication.changes.map((change) => ({
    ...change,
    course: { ...change.course, stopReason: null },
  }));
  return { ...medication, changes };
}

/** The records that leave the device: nothing dated before the period, no notes and no period-tag pattern. */
export function buildBriefRecords(sources: ReportSources): PeriodRecords {
  const { range } = sources;
  return buildPeriodRecords({
    range,
    days: sources.days.filter((day) => isInRange(day.date, range)),
    results: sources.results
      .filter(({ latest }) => isInRange(latest.date, range))
      .map(({ latest, previous }) => ({
        latest,
        previous: previous && isInRange(previous.date, range) ? previous : null,
      })),
    flares: sources.flares,
    patterns: sources.patterns
      .filter(({ factor }) => !(isTagFactor(factor) && isPeriodRelatedTag(getFactorTag(factor))))
      .slice(0, TOP_PATTERN_COUNT),
    medications: sources.medications.map(removeStopReasons),
  });
}
