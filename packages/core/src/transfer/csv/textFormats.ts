import { MAX_NOTE_LENGTH } from '../../diary/entry';
import { SYMPTOMS, type Symptom } from '../../diary/ratings';
import { getRegionLabel, REGIONS, type Region } from '../../diary/regions';
import { MAX_TAG_LENGTH, normalizeTag } from '../../diary/tags';
import { HRV_METHODS, type HrvMethod } from '../../signals/bodySignal';
import { dropMissing } from '../../statistics/descriptive';
import { formatNumber } from '../../text/formatNumber';
import { createCellError, type CellFormat } from './csvCell';
import { toNameKey, type CsvColumn, type CsvRow } from './csvTable';
import { unescapeFormula } from './formulaEscape';

export const LIST_SEPARATOR = '|';

const REGIONS_BY_KEY = new Map<string, Region>([
  ...REGIONS.map((region) => [toNameKey(region), region] as const),
  ...REGIONS.map((region) => [toNameKey(getRegionLabel(region)), region] as const),
  ['head', 'head/neck'],
  ['neck', 'head/neck'],
]);

/** A typed list may use commas or semicolons in place of LIST_SEPARATOR. */
function splitTypedList(text: string): string[] {
  return text.split(text.includes(LIST_SEPARATOR) ? LIST_SEPARATOR : /[,;]/);
}

/** Null when any item is unknown. */
function parseNameList<Value>(text: string, findValue: (key: string) => Value | undefined): Value[] | null {
  const names = splitTypedList(text).filter((name) => name.trim() !== '' && toNameKey(name) !== 'none');
  const values = dropMissing(names.map((name) => findValue(toNameKey(name))));
  return values.length === names.length ? values : null;
}

function createTagsFormat(splitList: (text: string) => string[]): CellFormat<string[]> {
  return {
    expected: `a list of tags with up to ${MAX_TAG_LENGTH} characters each`,
    parse: (text) => {
      const tags = splitList(unescapeFormula(text)).map(normalizeTag);
      return tags.every((tag) => tag.length <= MAX_TAG_LENGTH) ? tags.filter((tag) => tag !== '') : null;
    },
  };
}

export const TYPED_TAGS_FORMAT = createTagsFormat(splitTypedList);

/** A tag that Export wrote may contain a comma or a semicolon. */
export const EXPORTED_TAGS_FORMAT = createTagsFormat((text) => text.split(LIST_SEPARATOR));

export const REGIONS_FORMAT: CellFormat<Region[]> = {
  expected: `a list of body regions (${REGIONS.join(', ')})`,
  parse: (text) => parseNameList(text, (key) => REGIONS_BY_KEY.get(key)),
};

export const SYMPTOMS_FORMAT: CellFormat<Symptom[]> = {
  expected: `a list of symptoms (${SYMPTOMS.join(', ')})`,
  parse: (text) => parseNameList(text, (key) => SYMPTOMS.find((symptom) => symptom === key)),
};

export const HRV_METHOD_FORMAT: CellFormat<HrvMethod> = {
  expected: HRV_METHODS.join(' or '),
  parse: (text) => HRV_METHODS.find((method) => method === toNameKey(text)) ?? null,
};

export const BOOLEAN_FORMAT: CellFormat<boolean> = {
  expected: 'yes or no',
  parse: (text) => {
    if (/^(yes|y|true|1|x|✓|✔)$/i.test(text)) return true;
    return /^(no|n|false|0)$/i.test(text) ? false : null;
  },
};

/** The untrimmed text of a note cell. Null when it is blank. */
export function readNote(row: CsvRow, column: CsvColumn | undefined): string | null {
  if (!column) return null;
  const note = unescapeFormula(row.cells[column.index] ?? '');
  if (note.length > MAX_NOTE_LENGTH) {
    throw createCellError(row, column, `a note of up to ${formatNumber(MAX_NOTE_LENGTH)} characters`);
  }
  return note.trim() === '' ? null : note;
}
