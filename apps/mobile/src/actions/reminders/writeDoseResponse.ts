import { resolveDoseResponse } from '@quiltday/core/reminders/doseResponse';
import type { DoseResponse } from '@quiltday/core/reminders/notificationRequest';
import { resolveDoseKey } from '@quiltday/core/reminders/requestId';
import { saveDoseLogs } from '@quiltday/storage/queries/doseLogs';
import { findMedicationRecord } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

/**
 * Writes the DoseLog for `response` inside the caller's transaction `db`. Idempotent. Writes nothing when
 * `response.requestId` is not a dose reminder or its medication has been deleted.
 */
export async function writeDoseResponse(
  { createId }: ActionContext,
  db: Database,
  response: DoseResponse,
): Promise<void> {
  const doseKey = resolveDoseKey(response, response.utcOffsetMinutes);
  if (!doseKey) return;
  const { medicationId, date } = doseKey;
  const record = await findMedicationRecord(db, medicationId, { start: date, end: date });
  const log = record && resolveDoseResponse(record, response, createId);
  if (log) await saveDoseLogs(db, [log]);
}
