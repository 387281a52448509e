import { getRecordType, getToday, type RecordType, type VaultRecord } from '@hearthfile/domain';
import {
  classifyDocument,
  extractDocument,
  type Extraction,
  type ImportedFile,
  matchProfile,
} from '@hearthfile/scanning';
import type { ProfileSummary } from '@hearthfile/vault';
import { uniqBy } from 'es-toolkit';
import { createContext, useMemo, useState } from 'react';

import { useRequiredContext } from '../app/useRequiredContext';
import { useProfiles } from '../profiles/useProfiles';
import { FALLBACK_TYPE_CODE } from '../records/RecordTypeList';
import type { ChecklistEntry } from './scannedRecords';

/** The state that the steps of one scan share. A user choice overrides a suggestion. */
export interface ScanSession {
  files: ImportedFile[];
  recordType: RecordType;
  isTypeSuggested: boolean;
  extraction: Extraction;
  /** The profiles that can hold `recordType`. */
  profiles: ProfileSummary[];
  profileMatch: ReturnType<typeof matchProfile>;
  profile: ProfileSummary | undefined;
  checklistEntries: ChecklistEntry[];
  /** Null until the scan is saved. */
  savedRecords: VaultRecord[] | null;
  setFiles: (files: ImportedFile[]) => void;
  chooseType: (typeCode: string) => void;
  chooseProfile: (profileId: string) => void;
  setChecklistEntries: (entries: ChecklistEntry[]) => void;
  setSavedRecords: (records: VaultRecord[]) => void;
}

export const ScanSessionContext = createContext<ScanSession | null>(null);

export function useScanSession(): ScanSession {
  return useRequiredContext(ScanSessionContext, 'ScanSessionContext');
}

/** For the steps that follow the choice of a profile. */
export function useAssignedScanSession(): ScanSession & { profile: ProfileSummary } {
  const { profile, ...session } = useScanSession();
  if (!profile) throw new Error('ScanSession.profile is undefined after the Assignment step');
  return { ...session, profile };
}

export function useNewScanSession(initialFiles: ImportedFile[]): ScanSession {
  const [files, setFiles] = useState(initialFiles);
  const [chosenTypeCode, chooseType] = useState<string | null>(null);
  const [chosenProfileId, chooseProfile] = useState<string | null>(null);
  const [checklistEntries, setChecklistEntries] = useState<ChecklistEntry[]>([]);
  const [savedRecords, setSavedRecords] = useState<VaultRecord[] | null>(null);
  const { data: allProfiles = [] } = useProfiles();

  const analysis = useMemo(() => {
    const distinctFiles = uniqBy(files, (file) => file.draft.sha256);
    const pages = distinctFiles.flatMap((file) => file.pages);
    const suggestedTypeCode = classifyDocument(pages);
    const typeCode = chosenTypeCode ?? suggestedTypeCode ?? FALLBACK_TYPE_CODE;
    return {
      files: distinctFiles,
      recordType: getRecordType(typeCode),
      isTypeSuggested: typeCode === suggestedTypeCode,
      extraction: extractDocument(pages, typeCode, getToday()),
    };
  }, [chosenTypeCode, files]);

  const profiles = allProfiles.filter(({ kind }) => analysis.recordType.appliesTo.includes(kind));
  const profileMatch = matchProfile(profiles, analysis.extraction);
  const profileId = chosenProfileId ?? profileMatch?.profileId;
  const profile = profiles.length === 1 ? profiles[0] : profiles.find(({ id }) => id === profileId);

  return {
    ...analysis,
    profiles,
    profileMatch,
    profile,
    checklistEntries,
    savedRecords,
    setFiles,
    chooseType,
    chooseProfile,
    setChecklistEntries,
    setSavedRecords,
  };
}
