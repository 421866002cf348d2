import { getInstrumentName } from '../../questionnaires/instruments';
import { formatCount } from '../../text/formatNumber';
import { formatList } from '../../text/formatWords';
import { describeRange } from '../describeSummary';
import type { PeriodRecords } from '../periodRecords';
import { BRIEF_DAY_COUNT, type Brief } from './brief';

export const AI_LABEL =
  'Written by AI from a self-reported diary. It may contain mistakes and is not a diagnosis.';

const CREDIT_UNUSED = 'This has not used your brief for the month.';

export const BRIEF_FAILURE_MESSAGES = {
  notSubscribed:
    'We could not find an active Quiltday Plus subscription. If you have one, restore it in Settings.',
  noCredit: 'You have had this month’s brief. You can ask for another next month.',
  subscriptionLimit:
    'This subscription has reached its limit of briefs for the month. You can still export the PDF.',
  noEntries: `There are no ratings in the last ${BRIEF_DAY_COUNT} days to write about. Log a few days first.`,
  unreachable: `We could not connect. Check your connection and try again. ${CREDIT_UNUSED}`,
  unavailable: `Briefs are not available just now. Please try again later. ${CREDIT_UNUSED}`,
  timeout: `That took too long. Please try again. ${CREDIT_UNUSED}`,
  refused: `The AI declined to write this brief. You can still export the PDF. ${CREDIT_UNUSED}`,
  invalidAnswer: `The AI’s answer did not pass our checks, so we set it aside. Please try again. ${CREDIT_UNUSED}`,
  diaryErased: `Your diary was erased while the brief was being written, so it was not kept. ${CREDIT_UNUSED}`,
};

export type BriefFailure = keyof typeof BRIEF_FAILURE_MESSAGES;

/** The text of the consent sheet. */
interface BriefDisclosure {
  sentItems: string[];
  notSent: string;
  recipients: string;
}

export function describeDisclosure({
  range,
  days,
  flares,
  scores,
  patterns,
  medications,
}: PeriodRecords): BriefDisclosure {
  const sentItems = [
    `Your ratings, sleep, painful regions and too-unwell marks for ${formatCount(days.length, 'day')}, from ${describeRange(range)}`,
  ];
  if (flares.length > 0) sentItems.push(`The dates of ${formatCount(flares.length, 'flare')}`);
  if (scores.length > 0) {
    sentItems.push(`Your scores for ${formatList(scores.map(({ type }) => getInstrumentName(type)))}`);
  }
  sentItems.push(...patterns.map(({ title }) => `A pattern from the past year: ${title}`));
  if (medications.length > 0) {
    const names = formatList(medications.map(({ name }) => name));
    sentItems.push(`Medication names, doses, schedules, changes and doses taken: ${names}`);
  }
  return {
    sentItems,
    notSent:
      'Your name, notes and questions stay on this phone, as do the period tag and its patterns. Another tag is sent only if a pattern above names it.',
    recipients:
      'This goes to Quiltday’s server with your store receipt, and is not stored there. The server sends a summary, without the receipt, to Anthropic, whose AI writes the brief. Anthropic may keep that summary for up to 30 days.',
  };
}

function formatSection(heading: string, items: readonly string[]): string[] {
  return items.length === 0 ? [] : [[heading, ...items.map((item) => `- ${item}`)].join('\n')];
}

export function describeBriefPeriod({ startDate, endDate }: Brief): string {
  return describeRange({ start: startDate, end: endDate });
}

/** The plain text that is shared. */
export function formatBriefText(brief: Brief): string {
  const paragraphs = [
    `Quiltday visit brief, ${describeBriefPeriod(brief)}\n${AI_LABEL}`,
    brief.summary,
    ...formatSection('What changed', brief.changes),
    ...formatSection('Questions', brief.questions),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}
