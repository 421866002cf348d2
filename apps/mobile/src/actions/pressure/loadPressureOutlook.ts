import { toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import { buildOutlook, getOutlookRange, type PressureOutlook } from '@quiltday/core/pressure/outlook';
import type { SavedLocation } from '@quiltday/core/pressure/savedLocation';
import { listPressureDays } from '@quiltday/storage/queries/pressure';
import type { Database } from '@quiltday/storage/store';

/** The stored forecast for `location`. It makes no request. */
export async function loadPressureOutlook(
  db: Database,
  location: SavedLocation | null,
  now: Instant,
): Promise<PressureOutlook> {
  if (location === null) return { kind: 'noLocation' };
  const storedDays = await listPressureDays(db, getOutlookRange(toWallClock(now).date));
  return buildOutlook(storedDays, location, now);
}
