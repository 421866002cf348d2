/**
 * Text that Export prefixes with an apostrophe, so that a spreadsheet does not evaluate it. Matching
 * existing apostrophes makes the escape reversible. Papa's default pattern misses multi-line cells.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
