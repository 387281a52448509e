import { type FieldValue, foldText, type TypedValues } from '@hearthfile/domain';
import { isSubset } from 'es-toolkit';

/** "HepB", "Hep B" and "Hepatitis B" give the same words. */
function splitVaccineWords(vaccineName: FieldValue = ''): string[] {
  const name = foldText(String(vaccineName))
    .replace(/\bhep(atitis)? ?/g, 'hep')
    .replace(/\bflu\b/, 'influenza');
  return name.match(/[\p{L}\d]+/gu) ?? [];
}

/** True when a record has the same date and vaccine. "Polio" is the same as "Polio (IPV)". */
export function isAlreadySaved(
  existingRecords: readonly TypedValues[],
  { typeCode, values }: TypedValues,
): boolean {
  if (!values.administrationDate) return false;
  const words = splitVaccineWords(values.vaccineName);
  return existingRecords.some((record) => {
    if (
      record.typeCode !== typeCode ||
      record.values.administrationDate !== values.administrationDate
    )
      return false;
    const savedWords = splitVaccineWords(record.values.vaccineName);
    if (words.length === 0) return savedWords.length === 0;
    return isSubset(savedWords, words) || isSubset(words, savedWords);
  });
}
