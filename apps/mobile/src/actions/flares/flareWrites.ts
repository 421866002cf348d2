import { isInRange, type Day } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import { getFlareRange, type Flare } from '@quiltday/core/insights/flares/flare';
import { helpedTagSchema } from '@quiltday/core/insights/flares/helped';
import {
  deleteFlareMark,
  deleteHelpedRecords,
  insertFlareMark,
  insertHelpedRecords,
} from '@quiltday/storage/queries/flares';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';
import { loadFlares } from './loadFlares';

async function hasOngoingFlare(db: Database, today: Day): Promise<boolean> {
  return (await loadFlares(db, today)).some((flare) => flare.endDate === null);
}

/** Starts a flare today, unless one is ongoing. One that the person ended earlier today continues instead. */
export function startFlare({ store, clock }: ActionContext): Promise<void> {
  const date = getDiaryDate(clock.getTime());
  return store.write(async (db) => {
    await deleteFlareMark(db, { date, kind: 'ended' });
    if (!(await hasOngoingFlare(db, date))) await insertFlareMark(db, { date, kind: 'started' });
  });
}

/** Makes today the last day of the ongoing flare, if there is one. */
export function endFlare({ store, clock }: ActionContext): Promise<void> {
  const date = getDiaryDate(clock.getTime());
  return store.write(async (db) => {
    if (await hasOngoingFlare(db, date)) await insertFlareMark(db, { date, kind: 'ended' });
  });
}

/** Undoes `endFlare` for a `flare` with `isEndedManually`. */
export async function reopenFlare(
  { store }: ActionContext,
  { endDate }: Pick<Flare, 'endDate'>,
): Promise<void> {
  if (endDate !== null) await store.write((db) => deleteFlareMark(db, { date: endDate, kind: 'ended' }));
}

/** Removes both marks of a `flare` with `isStartedManually`. Days that meet the flare rule remain a flare. */
export function removeFlareStart(
  { store }: ActionContext,
  { startDate, endDate }: Pick<Flare, 'startDate' | 'endDate'>,
): Promise<void> {
  return store.write(async (db) => {
    await deleteFlareMark(db, { date: startDate, kind: 'started' });
    if (endDate !== null) await deleteFlareMark(db, { date: endDate, kind: 'ended' });
  });
}

function saveHelpedTag(db: Database, tag: string, flares: readonly Flare[], today: Day): Promise<void> {
  const records = flares.map(({ startDate, endDate }) => ({ startDate, endDate: endDate ?? today, tag }));
  return insertHelpedRecords(db, records);
}

/** Adds `text` to, or removes it from, what helped in the flare that includes `date`. */
export async function setFlareHelped(
  { store, clock }: ActionContext,
  date: Day,
  text: string,
  hasHelped: boolean,
): Promise<'saved' | 'flareNotFound'> {
  const tag = helpedTagSchema.parse(text);
  const today = getDiaryDate(clock.getTime());
  return store.write(async (db) => {
    const flares = await loadFlares(db, today);
    const target = flares.find((flare) => isInRange(date, getFlareRange(flare, today)));
    if (!target) return 'flareNotFound';

    if (hasHelped) {
      await saveHelpedTag(db, tag, [target], today);
    } else {
      // After an edit has split a flare, its parts share one record, so the other parts get their own.
      const otherFlares = flares.filter((flare) => flare !== target && flare.helpedTags.includes(tag));
      await deleteHelpedRecords(db, tag, getFlareRange(target, today));
      await saveHelpedTag(db, tag, otherFlares, today);
    }
    return 'saved';
  });
}
