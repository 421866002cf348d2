import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import {
  describeHealthConnection,
  type HealthConnection,
  type HealthNotice,
} from '@quiltday/core/signals/healthConnection';
import { getSignalPanelRange, listSignalDays, type SignalDay } from '@quiltday/core/signals/signalPanel';
import { listBodySignals } from '@quiltday/storage/queries/signals';
import { getHealthConnection } from './healthConnection';
import type { HealthContext } from './syncSignals';

export interface SignalPanel {
  connection: HealthConnection;
  /** The first is the default. Imported and earlier values are listed whatever the connection. */
  days: SignalDay[];
  /** Never null when `days` is empty. */
  notice: HealthNotice | null;
}

export async function loadSignalPanel(context: HealthContext): Promise<SignalPanel> {
  const today = getDiaryDate(context.clock.getTime());
  const [connection, signals] = await Promise.all([
    getHealthConnection(context),
    context.store.read((db) => listBodySignals(db, getSignalPanelRange(today))),
  ]);
  const days = listSignalDays(signals, today);
  return { connection, days, notice: describeHealthConnection(connection, days, context.healthStore) };
}
