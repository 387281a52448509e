import type { PickedFile } from '@hearthfile/device';
import type { CategoryCode } from '@hearthfile/domain';
import type { PrintRequest } from '@hearthfile/pdf';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export const TAB_NAMES = [
  'HomeTab',
  'SearchTab',
  'ScanTab',
  'RemindersTab',
  'SettingsTab',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

/** Pages keep the tab bar. Every tab has its own stack of them. */
export type PageParamList = {
  TabRoot: undefined;
  Profile: { profileId: string };
  Category: { profileId: string; category: CategoryCode };
  Record: { recordId: string };
  ChangeHistory: { recordId: string };
  Timeline: { profileId: string };
  DismissedReminders: undefined;
  DocumentVault: undefined;
  HiddenSections: undefined;
  DataProtection: undefined;
  RestorePoints: undefined;
  RecoveryCode: undefined;
};

export type TabParamList = Record<TabName, NavigatorScreenParams<PageParamList> | undefined>;

/** Root screens cover the tab bar. */
export type RootParamList = {
  FirstRun: undefined;
  FirstRunRestorePoints: undefined;
  Restore: { pointId: string };
  DeletedItems: { pointId: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileEditor: { profileId?: string };
  RecordTypePicker: { profileId: string; category?: CategoryCode };
  NewRecord: { profileId: string; typeCode: string };
  EditRecord: { recordId: string };
  EventEditor: { profileId: string; eventId?: string };
  DocumentViewer: { documentId: string };
  Export: { profileId: string };
  ShareRecord: { recordId: string };
  GuideBuilder: { profileId: string };
  EmergencySummary: { profileId: string };
  /** With `shouldShare`, the share sheet opens as soon as the PDF is ready. */
  PdfPreview: { profileId: string; request: PrintRequest; shouldShare?: boolean };
  ScanFlow: { pickedFiles: PickedFile[] };
};

type AppParamList = RootParamList & TabParamList & PageParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

/** A page can navigate to any route. A root screen reaches a page through `useOpenPage`. */
export function useAppNavigation(): NativeStackNavigationProp<AppParamList> {
  return useNavigation();
}

/** Screens draw their own header. The empty title keeps a route's name out of the back button. */
export const STACK_OPTIONS = { headerShown: false, title: '' };
