import type { DiaryEdit } from '@quiltday/core/diary/diaryDay';
import { parseLocalTime } from '@quiltday/core/test/time';
import { prepareBrief } from '../src/actions/brief/requestBrief';
import { saveDiaryCommands } from '../src/actions/diary/diaryWrites';
import type { Billing } from '../src/types/billing';
import { createTestContext } from './testContext';
import { createTestFiles } from './testFiles';

export const SUBSCRIPTION_END = '2027-06-01T00:00';

/** A subscriber's context at 20:00 on 7 January 2027, with pain 5 logged on that day. */
export async function createTestReportContext() {
  const context = await createTestContext('2027-01-07T20:00');
  await context.settings.update({ subscription: { proExpires: parseLocalTime(SUBSCRIPTION_END) } });
  const billing: Pick<Billing, 'getProof'> = {
    getProof: async () => ({ kind: 'found', proof: { store: 'google', purchaseToken: 'test-token' } }),
  };

  function saveEdits(date: string, ...edits: DiaryEdit[]) {
    const origin = { at: context.clock.getTime(), source: 'app' } as const;
    return saveDiaryCommands(
      context,
      date,
      edits.map((edit) => ({ ...edit, ...origin })),
    );
  }

  async function prepareRecords() {
    const result = await prepareBrief(context);
    if (result.kind !== 'ready') throw new Error(`prepareBrief failed with reason "${result.reason}"`);
    return result.records;
  }

  await saveEdits('2027-01-07', { kind: 'pain', value: 5, slot: 'evening' });
  return { ...context, billing, files: createTestFiles(), saveEdits, prepareRecords };
}
