import { useTheme } from '@hearthfile/ui';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { useSetting } from '../app/AppRuntime';
import { DeletedItemsScreen } from '../backup/deletedItems/DeletedItemsScreen';
import { RestorePointsScreen } from '../backup/points/RestorePointsScreen';
import { RestoreScreen } from '../backup/restore/RestoreScreen';
import { DocumentViewerScreen } from '../documents/DocumentViewerScreen';
import { ExportScreen } from '../export/ExportScreen';
import { PdfPreviewScreen } from '../export/preview/PdfPreviewScreen';
import { ShareRecordScreen } from '../export/ShareRecordScreen';
import { EmergencySummaryScreen } from '../guides/EmergencySummaryScreen';
import { GuideBuilderScreen } from '../guides/GuideBuilderScreen';
import { FirstRunScreen } from '../onboarding/FirstRunScreen';
import { ProfileEditorScreen } from '../profiles/ProfileEditorScreen';
import { EditRecordScreen } from '../records/editor/EditRecordScreen';
import { NewRecordScreen } from '../records/editor/NewRecordScreen';
import { RecordTypePickerScreen } from '../records/RecordTypePickerScreen';
import { ScanFlowScreen } from '../scan/ScanFlowScreen';
import { EventEditorScreen } from '../timeline/EventEditorScreen';
import { type RootParamList, STACK_OPTIONS } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
}

/** Editors are stack cards, never native modals: a modal would be drawn above the lock gate. */
export function RootNavigator(): ReactNode {
  const [isFirstRunComplete] = useSetting('isFirstRunComplete');
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {isFirstRunComplete ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        {/* A new key closes these screens when a restore completes the first run. */}
        <Stack.Group navigationKey={isFirstRunComplete ? 'tabs' : 'firstRun'}>
          <Stack.Screen name="FirstRunRestorePoints" component={RestorePointsScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="DeletedItems" component={DeletedItemsScreen} />
        </Stack.Group>
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="RecordTypePicker" component={RecordTypePickerScreen} />
        <Stack.Screen name="NewRecord" component={NewRecordScreen} />
        <Stack.Screen name="EditRecord" component={EditRecordScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ShareRecord" component={ShareRecordScreen} />
        <Stack.Screen name="GuideBuilder" component={GuideBuilderScreen} />
        <Stack.Screen name="EmergencySummary" component={EmergencySummaryScreen} />
        <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
        <Stack.Screen name="ScanFlow" component={ScanFlowScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
