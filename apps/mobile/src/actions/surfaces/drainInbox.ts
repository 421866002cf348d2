import { MS_PER_DAY } from '@quiltday/core/calendar/day';
import {
  compareInboxCommands,
  getEraseCutoff,
  getTapEntryKey,
  parseInboxCommand,
  type InboxCommand,
} from '@quiltday/core/surfaces/inboxCommand';
import { deleteDrainedIdsBefore, insertDrainedId } from '@quiltday/storage/queries/drainedCommands';
import { getLastEraseTime } from '@quiltday/storage/queries/erase';
import type { Database } from '@quiltday/storage/store';
import type { Surfaces } from '../../types/surfaces';
import type { ActionContext } from '../actionContext';
import { writeDiaryCommands } from '../diary/diaryWrites';
import { writeDoseResponse } from '../reminders/writeDoseResponse';

const DRAINED_ID_RETENTION_MS = 90 * MS_PER_DAY;

async function writeInboxCommand(context: ActionContext, db: Database, command: InboxCommand): Promise<void> {
  if (command.kind === 'reminderAction') {
    await writeDoseResponse(context, db, {
      requestId: command.value.requestId,
      deliveredAt: command.value.deliveredAt,
      action: command.value.actionId,
      tappedAt: command.at,
      utcOffsetMinutes: command.utcOffsetMinutes,
    });
    return;
  }
  const { date, slot } = getTapEntryKey(command, context.settings.get());
  await writeDiaryCommands(context, db, date, [{ ...command, slot }]);
}

function saveInboxCommands(context: ActionContext, commands: readonly InboxCommand[]): Promise<void> {
  return context.store.write(async (db) => {
    const now = context.clock.getTime();
    const eraseCutoff = getEraseCutoff(await getLastEraseTime(db), now);
    for (const command of [...commands].sort(compareInboxCommands)) {
      if (eraseCutoff !== null && command.at <= eraseCutoff) continue;
      const isNewCommand = await insertDrainedId(db, command.id, now);
      if (isNewCommand) await writeInboxCommand(context, db, command);
    }
    await deleteDrainedIdsBefore(db, now - DRAINED_ID_RETENTION_MS);
  });
}

/**
 * Applies every inbox command once, and quarantines files that do not parse. The ids are recorded in the
 * same transaction and the files are deleted after it, so a drain can be interrupted or overlap another.
 */
export async function drainInbox(context: ActionContext & { surfaces: Surfaces }): Promise<void> {
  const commands: InboxCommand[] = [];
  const validFileNames: string[] = [];
  const invalidFileNames: string[] = [];
  for (const file of await context.surfaces.listInboxFiles()) {
    const command = parseInboxCommand(file.content);
    if (command) {
      commands.push(command);
      validFileNames.push(file.name);
    } else {
      invalidFileNames.push(file.name);
    }
  }

  if (commands.length > 0) {
    await saveInboxCommands(context, commands);
    await context.surfaces.deleteInboxFiles(validFileNames);
  }
  if (invalidFileNames.length > 0) await context.surfaces.quarantineInboxFiles(invalidFileNames);
}
