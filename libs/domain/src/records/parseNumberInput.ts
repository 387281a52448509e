/** The first notation that matches applies, so "1.234" has a decimal point. */
const NUMBER_NOTATIONS = [
  // 93.5, 93,5 and .5
  { pattern: /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/, groupSeparator: '' },
  // 1,234.5
  { pattern: /^[+-]?\d{1,3}(,\d{3})+(\.\d+)?$/, groupSeparator: ',' },
  // 1.234,5
  { pattern: /^[+-]?\d{1,3}(\.\d{3})+(,\d+)?$/, groupSeparator: '.' },
  // 1 234.5 and 1 234,5
  { pattern: /^[+-]?\d{1,3}( \d{3})+([.,]\d+)?$/, groupSeparator: ' ' },
];

/** NFKC converts full-width digits and no-break spaces to ASCII. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim();
}

/** True for "1,234", whose comma can be a group separator or a decimal separator. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[+-]?[1-9]\d{0,2},\d{3}$/.test(normalizeInput(text));
}

/** Null when `text` is not a number, is ambiguous, or exceeds `Number.MAX_SAFE_INTEGER`. */
export function parseNumberInput(text: string): number | null {
  const input = normalizeInput(text);
  const notation = NUMBER_NOTATIONS.find(({ pattern }) => pattern.test(input));
  if (!notation || isAmbiguousNumber(input)) return null;

  const value = Number(input.split(notation.groupSeparator).join('').replace(',', '.'));
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}
