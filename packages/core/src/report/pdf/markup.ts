/** HTML source in which all interpolated text has been escaped. */
export interface Markup {
  source: string;
}

/** Null and false render nothing, for conditional parts. */
type MarkupValue = Markup | string | number | null | false | MarkupValue[];

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');
}

function toSource(value: MarkupValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  return typeof value === 'string' ? escapeHtml(value) : value.source;
}

/** A template tag that escapes each interpolated string and rounds each number to two decimal places. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.map((literal, index) => literal + toSource(values[index] ?? null)).join('') };
}
