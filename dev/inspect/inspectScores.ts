import { QUESTIONNAIRE_TYPES, type QuestionnaireType } from '@quiltday/core/questionnaires/instrument';
import { INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import { scoreAnswers } from '@quiltday/core/questionnaires/scoring';
import { z } from 'zod';

const fileSchema = z.array(
  z.object({
    type: z.enum(QUESTIONNAIRE_TYPES),
    answers: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]),
  }),
);

function mapAnswersToKeys(type: QuestionnaireType, answers: unknown[]): Record<string, unknown> {
  const { items, abbreviation } = INSTRUMENTS[type];
  if (answers.length > items.length) {
    throw new RangeError(
      `${abbreviation} has ${items.length} items, but answers has ${answers.length} values`,
    );
  }
  return Object.fromEntries(items.map((item, index) => [item.key, answers[index]]));
}

/** A file may spell a yes/no answer as 1 or 0. */
function convertYesNoFlags(
  type: QuestionnaireType,
  answers: Record<string, unknown>,
): Record<string, unknown> {
  const flagItems = INSTRUMENTS[type].items.filter(
    ({ kind, key }) => kind === 'yesNo' && (answers[key] === 0 || answers[key] === 1),
  );
  return { ...answers, ...Object.fromEntries(flagItems.map(({ key }) => [key, answers[key] === 1])) };
}

export function inspectScores(fileText: string): unknown[] {
  const parsed = fileSchema.safeParse(JSON.parse(fileText));
  if (!parsed.success) throw new TypeError(z.prettifyError(parsed.error));

  return parsed.data.map(({ type, answers }) => {
    const keyedAnswers = Array.isArray(answers)
      ? mapAnswersToKeys(type, answers)
      : convertYesNoFlags(type, answers);
    const { score, band, subscores, meetsCriteria } = scoreAnswers(type, keyedAnswers);
    return { score, band, subscores, meetsCriteria };
  });
}
