import { MAX_RATING, MAX_SLEEP_HOURS } from '../../diary/ratings';
import { SIGNAL_VALUE_SCHEMAS, type SignalField } from '../../signals/bodySignal';
import { parseDecimal } from '../../text/parseDecimal';
import type { CellFormat } from './csvCell';

const MAX_NUMBER_TEXT_LENGTH = 40;
const MAX_SWING_HPA = 200;

const DURATION_PATTERN = /^(\d{1,2}) ?(?::|h|hrs?|hours?) ?([0-5]?\d)(?::00| ?m| ?mins?| ?minutes?)?$/i;
const GROUPED_INTEGER_PATTERN = /^(\d{1,3}(?:[,.'’\s]\d{3})+)(?:[.,]00?)?$/;

function parseQuantity(text: string, unitPattern: RegExp): number | null {
  return text.length > MAX_NUMBER_TEXT_LENGTH ? null : parseDecimal(text.replace(unitPattern, ''));
}

function validateRange(value: number | null, minimum: number, maximum: number): number | null {
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

function validateSignal(field: SignalField, value: number | null): number | null {
  return SIGNAL_VALUE_SCHEMAS[field].safeParse(value).data ?? null;
}

/** Reads "2" or "2/3" on a scale from `minimum` to `maximum`. */
export function createNumberFormat(minimum: number, maximum: number): CellFormat<number> {
  const denominatorPattern = new RegExp(`(/|out of) ?${maximum}$`, 'i');
  return {
    expected: `a number from ${minimum} to ${maximum}`,
    parse: (text) => validateRange(parseQuantity(text, denominatorPattern), minimum, maximum),
  };
}

/** Converts a value on a scale from `minimum` to `maximum` to an integer rating from 0 to 10. */
export function createRatingFormat(minimum: number, maximum: number): CellFormat<number> {
  const numberFormat = createNumberFormat(minimum, maximum);
  return {
    expected: numberFormat.expected,
    parse: (text) => {
      const value = numberFormat.parse(text);
      return value === null ? null : Math.round(((value - minimum) * MAX_RATING) / (maximum - minimum));
    },
  };
}

function parseHours(text: string): number | null {
  const match = DURATION_PATTERN.exec(text);
  return match ? Number(match[1]) + Number(match[2]) / 60 : parseQuantity(text, /(h|hrs?|hours?)$/i);
}

/** Steps are integers, so a separator before three digits is a thousands separator in every locale. */
function parseSteps(text: string): number | null {
  const groupedDigits = GROUPED_INTEGER_PATTERN.exec(text)?.[1];
  return groupedDigits ? Number(groupedDigits.replace(/\D/g, '')) : parseQuantity(text, /steps$/i);
}

export const SLEEP_HOURS_FORMAT: CellFormat<number> = {
  expected: `a number of hours from 0 to ${MAX_SLEEP_HOURS}`,
  parse: (text) => validateRange(parseHours(text), 0, MAX_SLEEP_HOURS),
};

export const SIGNAL_FORMATS: Record<SignalField, CellFormat<number>> = {
  steps: {
    expected: 'a whole number of steps',
    parse: (text) => validateSignal('steps', parseSteps(text)),
  },
  hrvMs: {
    expected: 'a heart rate variability in milliseconds',
    parse: (text) => validateSignal('hrvMs', parseQuantity(text, /ms$/i)),
  },
  restingHr: {
    expected: 'a heart rate in beats a minute',
    parse: (text) => validateSignal('restingHr', parseQuantity(text, /bpm$/i)),
  },
};

export const PRESSURE_SWING_FORMAT: CellFormat<number> = {
  expected: `a pressure swing from 0 to ${MAX_SWING_HPA} hPa`,
  parse: (text) => validateRange(parseQuantity(text, /hpa$/i), 0, MAX_SWING_HPA),
};
