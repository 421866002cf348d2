import { CRITERIA_2016 } from './criteria2016';
import { FIQR } from './fiqr';
import { GAD7 } from './gad7';
import type { Instrument, QuestionnaireType } from './instrument';
import { PHQ8 } from './phq8';

export const INSTRUMENTS: Record<QuestionnaireType, Instrument> = {
  WPI_SSS: CRITERIA_2016,
  FIQR,
  GAD7,
  PHQ8,
};

/** "Impact (FIQR)". */
export function getInstrumentName(type: QuestionnaireType): string {
  const { title, abbreviation } = INSTRUMENTS[type];
  return `${title} (${abbreviation})`;
}
