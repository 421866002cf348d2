import type { BriefContent } from '@quiltday/core/report/brief/brief';
import type { BriefCompletion, GenerateBrief } from '@quiltday/server/providers/briefProvider';
import { setTimeout as delay } from 'node:timers/promises';
import type { BriefFault } from '../../services/devApiHeaders';
import { getBrowserState } from './browserState';

const TIMEOUT_FAULT_DELAY_MS = 60_000;

/** It has no digits, so it passes the number check against any prompt. */
export const FIXED_BRIEF: BriefContent = {
  summary:
    'Pain and fatigue were the main symptoms this month, and both were worse after poor sleep. ' +
    'This is a fixed sample from the development server, and was not written from your diary.',
  questions: [
    'Could we look at ways to improve my sleep?',
    'Is my current medication still the right fit?',
    'What should I do differently when a flare starts?',
  ],
  changes: ['Fatigue rose in the second half of the month.', 'Fog stayed about the same.'],
};

function createCompletion(output: object): BriefCompletion {
  return { kind: 'complete', text: JSON.stringify(output) };
}

const COMPLETION_BY_FAULT: Record<BriefFault, BriefCompletion> = {
  none: createCompletion(FIXED_BRIEF),
  timeout: createCompletion(FIXED_BRIEF),
  refusal: { kind: 'refused' },
  truncated: { kind: 'incomplete' },
  malformed: createCompletion({ summary: FIXED_BRIEF.summary, questions: 'None' }),
  inventedNumber: createCompletion({ ...FIXED_BRIEF, changes: ['Pain fell by 37.125%.'] }),
};

export const generateFixedBrief: GenerateBrief = async (_prompt, signal) => {
  const { briefFault } = getBrowserState();
  if (briefFault === 'timeout') await delay(TIMEOUT_FAULT_DELAY_MS, undefined, { signal });
  return COMPLETION_BY_FAULT[briefFault];
};
