import type { DeviceServices } from '@hearthfile/device';
import { type NativeViews, NativeViewsContext, SheetHost, ToastHost } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRuntimeProvider } from './app/AppRuntime';
import { AppThemeProvider } from './app/AppThemeProvider';
import { VaultProvider } from './app/VaultProvider';
import { BackupRunner } from './backup/BackupRunner';
import { SaveKeyPrompt } from './backup/key/SaveKeyPrompt';
import { ImportErrorHost } from './documents/ImportErrorHost';
import { LockGate } from './lock/LockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { NotificationSyncRunner } from './reminders/NotificationSyncRunner';

interface AppProps {
  services: DeviceServices;
  views: NativeViews;
}

export function App({ services, views }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <NativeViewsContext value={views}>
          <AppRuntimeProvider services={services}>
            <AppThemeProvider>
              <LockGate>
                <UnlockedApp />
              </LockGate>
            </AppThemeProvider>
          </AppRuntimeProvider>
        </NativeViewsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Mounts at the first unlock and stays mounted during later locks. */
function UnlockedApp(): ReactNode {
  return (
    <ToastHost>
      <VaultProvider>
        <NotificationSyncRunner />
        <BackupRunner />
        <SaveKeyPrompt />
        <SheetHost>
          <ImportErrorHost>
            <RootNavigator />
          </ImportErrorHost>
        </SheetHost>
      </VaultProvider>
    </ToastHost>
  );
}
