import { EARLIEST_DAY, isInRange, type Day, type DayRange } from '@quiltday/core/calendar/day';
import { findFlares } from '@quiltday/core/insights/flares/findFlares';
import { getFlareRange, isFlareInRange, type Flare } from '@quiltday/core/insights/flares/flare';
import { countHelpedTags, listHelpedOptions, type HelpedCount } from '@quiltday/core/insights/flares/helped';
import { getLeadUpRange, listFlareDays, type FlareDay } from '@quiltday/core/insights/flares/leadUp';
import { gateDatedItems, isDayLocked, type GatedList, type Tier } from '@quiltday/core/subscription/gate';
import { getFlareAnnotations } from '@quiltday/storage/queries/flares';
import { getHistory, listDailyValues } from '@quiltday/storage/queries/history';
import type { Database } from '@quiltday/storage/store';

/** `visibleItems` is newest first. `helpedCounts` covers locked flares too. */
export type FlareList = GatedList<Flare> & { helpedCounts: HelpedCount[] };

export type FlareDetail =
  | { kind: 'found'; flare: Flare; leadUpDays: FlareDay[]; flareDays: FlareDay[]; helpedOptions: string[] }
  | { kind: 'locked' }
  /** An edit of the diary has removed the flare. */
  | { kind: 'notFound' };

/**
 * Every flare, oldest first. A flare can stay open indefinitely, so an exact result needs the whole
 * history, of which this reads one narrow row a day.
 */
export async function loadFlares(db: Database, today: Day): Promise<Flare[]> {
  const range = { start: EARLIEST_DAY, end: today };
  const [painDays, annotations] = await Promise.all([
    listDailyValues(db, range),
    getFlareAnnotations(db, range),
  ]);
  return findFlares(painDays, today, annotations);
}

/** The flares that share a day with `range`, oldest first. Their dates are not clipped to it. */
export async function loadFlaresInRange(db: Database, range: DayRange, today: Day): Promise<Flare[]> {
  return (await loadFlares(db, today)).filter((flare) => isFlareInRange(flare, range));
}

export async function loadFlareList(db: Database, today: Day, tier: Tier): Promise<FlareList> {
  const flares = (await loadFlares(db, today)).reverse();
  return {
    ...gateDatedItems(tier, flares, (flare) => getFlareRange(flare, today).end, today),
    helpedCounts: countHelpedTags(flares),
  };
}

/** The flare that includes `date`. A flare whose last day is in the free window is shown whole. */
export async function loadFlareDetail(db: Database, date: Day, today: Day, tier: Tier): Promise<FlareDetail> {
  const [flare] = await loadFlaresInRange(db, { start: date, end: date }, today);
  if (!flare) return { kind: 'notFound' };
  const flareRange = getFlareRange(flare, today);
  if (isDayLocked(tier, flareRange.end, today)) return { kind: 'locked' };

  const range = { start: getLeadUpRange(flare).start, end: flareRange.end };
  const days = listFlareDays(await getHistory(db, range), range);
  const { helpedRecords } = await getFlareAnnotations(db, { start: EARLIEST_DAY, end: today });
  return {
    kind: 'found',
    flare,
    leadUpDays: days.filter((day) => !isInRange(day.date, flareRange)),
    flareDays: days.filter((day) => isInRange(day.date, flareRange)),
    helpedOptions: listHelpedOptions(helpedRecords),
  };
}
