import {
  formatDate,
  formatFieldValue,
  getRecordType,
  listFilledFields,
  type VaultRecord,
} from '@hearthfile/domain';
import { maskNotes } from '@hearthfile/vault';

import type { Detail } from './Printout';
import type { FormatOptions } from './ProfileContent';

interface RecordDetail extends Detail {
  /** A field key, `expiresOn` or `notes`. */
  key: string;
}

/** A unit is appended to its value instead of being listed separately. */
function listFieldDetails(record: VaultRecord, options: FormatOptions): RecordDetail[] {
  const filledFields = listFilledFields(record);
  const unitKeys = filledFields.map(({ field }) => field.unitKey);

  return filledFields
    .filter(({ field }) => !unitKeys.includes(field.key))
    .map(({ field, value }) => {
      const unit = filledFields.find((candidate) => candidate.field.key === field.unitKey);
      const unitSuffix = unit ? ` ${formatFieldValue(unit.field, unit.value)}` : '';
      return {
        key: field.key,
        label: field.label,
        text: formatFieldValue(field, value, options) + unitSuffix,
      };
    });
}

/** Everything that `record` holds: its filled fields, its expiry and its notes. */
export function listRecordDetails(record: VaultRecord, options: FormatOptions): RecordDetail[] {
  const { expiresOn, notes, typeCode } = record;
  const { expiry } = getRecordType(typeCode);
  const details = listFieldDetails(record, options);

  if (expiry && expiresOn) {
    const hasExpired = expiresOn < options.today && expiry.pastPrefix === 'Expired';
    details.push({
      key: 'expiresOn',
      label: hasExpired ? expiry.pastPrefix : expiry.label,
      text: formatDate(expiresOn),
    });
  }
  if (notes) {
    const text = options.isRevealed ? notes : maskNotes(record);
    details.push({ key: 'notes', label: 'Notes', text });
  }
  return details;
}

/** Empty when `record` is undefined or has no value for `key`. */
export function getFieldText(
  record: VaultRecord | undefined,
  key: string,
  options: FormatOptions,
): string {
  if (!record) return '';
  return listFieldDetails(record, options).find((detail) => detail.key === key)?.text ?? '';
}
