import { getRangeEndingOn, type Day } from '@quiltday/core/calendar/day';
import { findFlares } from '@quiltday/core/insights/flares/findFlares';
import type { Flare } from '@quiltday/core/insights/flares/flare';
import { listHelpedOptions } from '@quiltday/core/insights/flares/helped';
import { computeForecast, getForecastRange, type Forecast } from '@quiltday/core/insights/forecast/forecast';
import { findPacingWarning, type PacingWarning } from '@quiltday/core/insights/pacing';
import { computeBaseline, getBaselineRange, type Baseline } from '@quiltday/core/signals/baseline';
import { canUseFeature, type Tier } from '@quiltday/core/subscription/gate';
import { getDiaryDay } from '@quiltday/storage/queries/diary';
import { getFlareAnnotations } from '@quiltday/storage/queries/flares';
import {
  listDailyValues,
  listPressureSwings,
  listStepCounts,
  type DailyValues,
} from '@quiltday/storage/queries/history';
import { getEarlyStepCount } from '@quiltday/storage/queries/insightNotices';
import { listBodySignals } from '@quiltday/storage/queries/signals';
import type { Database } from '@quiltday/storage/store';

/** Covers the forecast's range. A flare that has been open for longer shows only in the list of flares. */
const LOOKBACK_DAY_COUNT = 365;

export interface TodayInsights {
  ongoingFlare: Flare | null;
  /** The "what helped" chips of `ongoingFlare`. */
  helpedOptions: string[];
  /** Null without Plus. */
  forecast: Forecast | null;
  /** Null without Plus, or when no pacing rule holds. */
  pacingWarning: PacingWarning | null;
}

async function loadForecastFrom(
  db: Database,
  summaries: readonly DailyValues[],
  today: Day,
): Promise<Forecast> {
  const range = getForecastRange(today);
  const [signals, pressureSwings] = await Promise.all([
    listStepCounts(db, range),
    listPressureSwings(db, range),
  ]);
  return computeForecast({ summaries, signals, pressureSwings }, today);
}

export async function loadForecast(db: Database, today: Day): Promise<Forecast> {
  return loadForecastFrom(db, await listDailyValues(db, getForecastRange(today)), today);
}

export async function loadStepsBaseline(db: Database, today: Day): Promise<Baseline> {
  return computeBaseline(await listBodySignals(db, getBaselineRange(today)), 'steps', today);
}

export async function loadPacingWarning(db: Database, today: Day): Promise<PacingWarning | null> {
  const [diaryDay, earlySteps, baseline] = await Promise.all([
    getDiaryDay(db, today),
    getEarlyStepCount(db, today),
    loadStepsBaseline(db, today),
  ]);
  return findPacingWarning(diaryDay, earlySteps, baseline);
}

export async function loadTodayInsights(db: Database, today: Day, tier: Tier): Promise<TodayInsights> {
  const range = getRangeEndingOn(today, LOOKBACK_DAY_COUNT);
  const [summaries, annotations] = await Promise.all([
    listDailyValues(db, range),
    getFlareAnnotations(db, range),
  ]);
  return {
    ongoingFlare: findFlares(summaries, today, annotations).find((flare) => flare.endDate === null) ?? null,
    helpedOptions: listHelpedOptions(annotations.helpedRecords),
    forecast: canUseFeature(tier, 'forecast') ? await loadForecastFrom(db, summaries, today) : null,
    pacingWarning: canUseFeature(tier, 'pacing') ? await loadPacingWarning(db, today) : null,
  };
}
