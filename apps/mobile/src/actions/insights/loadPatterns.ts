import type { Day } from '@quiltday/core/calendar/day';
import { suggestExperiment, type ExperimentPlan } from '@quiltday/core/insights/experiments/experiment';
import {
  describeEvidence,
  describePattern,
  type PatternDescription,
} from '@quiltday/core/insights/patterns/describePattern';
import {
  describeNothingClear,
  describePatternProgress,
  type NothingClearDescription,
} from '@quiltday/core/insights/patterns/describeSearch';
import {
  findPatterns,
  getPatternRange,
  type PatternSearch,
} from '@quiltday/core/insights/patterns/findPatterns';
import { MIN_LOGGED_DAY_COUNT, type Pattern } from '@quiltday/core/insights/patterns/pattern';
import { gatePatterns, type Tier } from '@quiltday/core/subscription/gate';
import { getHistory } from '@quiltday/storage/queries/history';
import type { Database } from '@quiltday/storage/store';
import { loadMedicationNames } from '../experiments/loadExperiments';

export interface PatternCard extends PatternDescription {
  key: string;
  pattern: Pattern;
  /** The paragraphs of "How we know". */
  evidence: string[];
  /** What "Test it" starts. Null when the card has no such button. */
  experimentPlan: ExperimentPlan | null;
}

export type PatternsView =
  | { kind: 'needsDays'; title: string; body: string; loggedDayCount: number; requiredDayCount: number }
  | ({ kind: 'nothingClear' } & NothingClearDescription)
  | { kind: 'found'; cards: PatternCard[]; lockedCount: number };

/** Not gated by tier. */
export async function loadPatternSearch(db: Database, today: Day): Promise<PatternSearch> {
  return findPatterns(await getHistory(db, getPatternRange(today)), today);
}

export async function loadPatternsView(db: Database, today: Day, tier: Tier): Promise<PatternsView> {
  const search = await loadPatternSearch(db, today);
  const { loggedDayCount } = search;
  if (loggedDayCount < MIN_LOGGED_DAY_COUNT) {
    const progress = { loggedDayCount, requiredDayCount: MIN_LOGGED_DAY_COUNT };
    return { kind: 'needsDays', ...describePatternProgress(loggedDayCount), ...progress };
  }
  if (search.patterns.length === 0) return { kind: 'nothingClear', ...describeNothingClear(search) };

  const medicationNames = await loadMedicationNames(db);
  const { visibleItems, lockedCount } = gatePatterns(tier, search.patterns);
  const cards = visibleItems.map((pattern) => ({
    ...describePattern(pattern),
    key: `${pattern.metric}:${pattern.factor}`,
    pattern,
    evidence: describeEvidence(pattern, search.comparisons.length),
    experimentPlan: suggestExperiment(pattern, medicationNames),
  }));
  return { kind: 'found', cards, lockedCount };
}
