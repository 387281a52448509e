import type { ImportedFile } from '@hearthfile/scanning';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DiscardGuard } from '../common/DiscardGuard';
import { STACK_OPTIONS } from '../navigation/routes';
import { AssignmentStep } from './assignment/AssignmentStep';
import { NewProfileStep } from './assignment/NewProfileStep';
import { TypeChoiceStep } from './assignment/TypeChoiceStep';
import { ChecklistEntryStep } from './review/ChecklistEntryStep';
import { ChecklistStep } from './review/ChecklistStep';
import { ReviewStep } from './review/ReviewStep';
import { ScanCompletion } from './ScanCompletion';
import type { ScanParamList } from './scanRoutes';
import { ScanSessionContext, useNewScanSession } from './ScanSession';

const Stack = createNativeStackNavigator<ScanParamList>();

export function ScanNavigator({ initialFiles }: { initialFiles: ImportedFile[] }): ReactNode {
  const session = useNewScanSession(initialFiles);
  return (
    <ScanSessionContext value={session}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Assignment" component={AssignmentStep} />
        <Stack.Screen name="TypeChoice" component={TypeChoiceStep} />
        <Stack.Screen name="NewProfile" component={NewProfileStep} />
        <Stack.Screen name="Review" component={ReviewStep} />
        <Stack.Screen name="Checklist" component={ChecklistStep} />
        <Stack.Screen name="ChecklistEntry" component={ChecklistEntryStep} />
      </Stack.Navigator>
      <DiscardGuard
        isActive={!session.savedRecords}
        title="Discard this scan?"
        message="It hasn’t been saved to your vault."
      />
      {session.savedRecords && <ScanCompletion records={session.savedRecords} />}
    </ScanSessionContext>
  );
}
