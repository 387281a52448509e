import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { RecoveryCodeScreen } from '../backup/key/RecoveryCodeScreen';
import { RestorePointsScreen } from '../backup/points/RestorePointsScreen';
import { DocumentVaultScreen } from '../documents/DocumentVaultScreen';
import { ProfileScreen } from '../profiles/ProfileScreen';
import { CategoryScreen } from '../records/CategoryScreen';
import { ChangeHistoryScreen } from '../records/ChangeHistoryScreen';
import { RecordScreen } from '../records/detail/RecordScreen';
import { DismissedRemindersScreen } from '../reminders/DismissedRemindersScreen';
import { DataProtectionScreen } from '../settings/DataProtectionScreen';
import { HiddenSectionsScreen } from '../settings/HiddenSectionsScreen';
import { TimelineScreen } from '../timeline/TimelineScreen';
import { type PageParamList, STACK_OPTIONS } from './routes';

const Stack = createNativeStackNavigator<PageParamList>();

export function PageStack({ rootScreen }: { rootScreen: ComponentType }): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="TabRoot" component={rootScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="Record" component={RecordScreen} />
      <Stack.Screen name="ChangeHistory" component={ChangeHistoryScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="DismissedReminders" component={DismissedRemindersScreen} />
      <Stack.Screen name="DocumentVault" component={DocumentVaultScreen} />
      <Stack.Screen name="HiddenSections" component={HiddenSectionsScreen} />
      <Stack.Screen name="DataProtection" component={DataProtectionScreen} />
      <Stack.Screen name="RestorePoints" component={RestorePointsScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    </Stack.Navigator>
  );
}
