const integerFormat = new Intl.NumberFormat('en-US');

/** "2,000" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 record", "1,200 records" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "Dog · 9 records". Empty parts are omitted. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lowercases a label for use inside a sentence. "ID card", "X-ray" and "Wi-Fi" keep their case. */
export function toMidSentenceCase(label: string): string {
  const isCommonNoun = /^\p{Lu}\p{Ll}/u.test(label) && !/^\p{L}+[ -]\p{Lu}\p{Ll}/u.test(label);
  return isCommonNoun ? label.charAt(0).toLowerCase() + label.slice(1) : label;
}
