import { App } from '@hearthfile/features';
import { openVault, type Vault } from '@hearthfile/vault';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestPhone, type TestPhone } from '../../createTestPhone';
import { pressButton } from './actions';
import { nativeViews } from './nativeViews';
import { trackDeviceCalls, waitForDeviceCalls } from './trackDeviceCalls';

configure({ asyncUtilTimeout: 30_000 });

// The query cache's garbage collection timers outlive the app, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  // Real file and database calls finish between a test's steps, so updates cannot all be in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(waitForDeviceCalls);

/** A cold start, which ends on the lock gate. Call `screen.unmount()` first for a restart. */
export async function launchApp(phone: TestPhone = createTestPhone()): Promise<TestPhone> {
  render(<App services={trackDeviceCalls(phone.services)} views={nativeViews} />);
  await screen.findByText('Your vault is locked');
  return phone;
}

/** Launches, unlocks, and passes First run if it appears. */
export async function openApp(phone?: TestPhone): Promise<TestPhone> {
  const launchedPhone = await launchApp(phone);
  await pressButton('Unlock');
  await screen.findByRole('button', { name: /^(Get started|Lock)$/ });
  if (screen.queryByText('Get started')) await pressButton('Get started');
  await screen.findByRole('tab', { name: 'Home' });
  return launchedPhone;
}

/** Opens the app on a vault that `seedVault` prepared. */
export async function openAppWithVault(
  seedVault: (vault: Vault) => Promise<unknown>,
  phone: TestPhone = createTestPhone(),
): Promise<TestPhone> {
  const vault = await openVault(phone.services);
  await seedVault(vault);
  await vault.close();
  return openApp(phone);
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}
