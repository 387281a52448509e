import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The steps of one scan. */
export type ScanParamList = {
  Assignment: undefined;
  TypeChoice: undefined;
  NewProfile: undefined;
  /** With `recordId`, the scan updates that record. */
  Review: { recordId?: string };
  Checklist: undefined;
  ChecklistEntry: { entryIndex: number };
};

export type ScanStepProps<Name extends keyof ScanParamList> = NativeStackScreenProps<
  ScanParamList,
  Name
>;
