import {
  type CategoryCode,
  type Profile,
  type RecordType,
  suggestRecordTypes,
} from '@hearthfile/domain';

import { useSetting } from '../app/AppRuntime';
import { useToday } from '../app/useToday';

export interface SuggestionContext {
  profile: Profile;
  /** The profile's records, or their counts by type. */
  existingRecords: readonly { typeCode: string }[];
  category?: CategoryCode;
}

export function useSuggestedTypes({
  profile,
  existingRecords,
  category,
}: SuggestionContext): RecordType[] {
  const today = useToday();
  const [hiddenCategories] = useSetting('hiddenCategories');
  const existingTypeCodes = existingRecords.map((record) => record.typeCode);
  return suggestRecordTypes({ profile, existingTypeCodes, hiddenCategories, today, category });
}
