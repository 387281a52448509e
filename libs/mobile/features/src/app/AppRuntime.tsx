import type { DeviceServices } from '@hearthfile/device';
import { clearCache } from '@hearthfile/vault';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createLockStore, type LockState, type LockStore } from '../lock/createLockStore';
import { exemptSystemActivities } from '../lock/exemptSystemActivities';
import {
  type AppSettings,
  type AppSettingsStore,
  loadSettingsStore,
} from '../settings/loadSettingsStore';
import { useRequiredContext } from './useRequiredContext';

/** The services and stores that are available before the first unlock. */
interface AppRuntime {
  services: DeviceServices;
  settingsStore: AppSettingsStore;
  lockStore: LockStore;
  queryClient: QueryClient;
}

const AppRuntimeContext = createContext<AppRuntime | null>(null);

async function createAppRuntime(services: DeviceServices): Promise<AppRuntime> {
  const [settingsStore] = await Promise.all([
    loadSettingsStore(services.settingsStore),
    // A failure must not block the launch; the next launch clears the cache again.
    clearCache(services).catch(noop),
  ]);
  const lockStore = createLockStore(
    services.authenticator,
    () => settingsStore.getState().autoLockSeconds,
  );
  return {
    services: exemptSystemActivities(services, lockStore.getState().runSystemActivity),
    settingsStore,
    lockStore,
    // Queries read local data, which is stale only after the vault's change event.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, staleTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
  };
}

interface AppRuntimeProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function AppRuntimeProvider({ services, children }: AppRuntimeProviderProps): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  useEffect(() => {
    void createAppRuntime(services).then(setRuntime);
  }, [services]);
  if (!runtime) return null;

  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </AppRuntimeContext>
  );
}

function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeProvider');
}

export function useServices(): DeviceServices {
  return useAppRuntime().services;
}

export function useSettingsStore(): AppSettingsStore {
  return useAppRuntime().settingsStore;
}

export function useSetting<Key extends keyof AppSettings>(
  key: Key,
): [AppSettings[Key], (value: AppSettings[Key]) => void] {
  const store = useSettingsStore();
  return [
    useStore(store, (settings) => settings[key]),
    (value) => store.setState({ [key]: value }),
  ];
}

export function useLockState<Slice>(selectSlice: (state: LockState) => Slice): Slice {
  return useStore(useAppRuntime().lockStore, selectSlice);
}
