import type { AuthenticationResult, Authenticator, LockMethod } from '@hearthfile/device';
import { type AppStateStatus, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { type BackgroundPeriod, shouldLock } from './shouldLock';

export type SystemActivityRunner = <Result>(
  startActivity: () => Promise<Result>,
) => Promise<Result>;

export interface LockState {
  isLocked: boolean;
  hasEverUnlocked: boolean;
  isAuthenticating: boolean;
  /** The last attempt ended in an error or an unknown result, rather than a cancellation. */
  hasAuthenticationFailed: boolean;
  /** Null until `getLockMethod` settles. */
  lockMethod: LockMethod | null;
  backgroundPeriod: BackgroundPeriod | null;
  lockVault: () => void;
  unlockVault: () => Promise<void>;
  handleAppStateChange: (appState: AppStateStatus) => void;
  runSystemActivity: SystemActivityRunner;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  authenticator: Authenticator,
  getAutoLockSeconds: () => number,
): LockStore {
  return createStore<LockState>((setState, getState) => {
    let openActivityCount = 0;

    async function refreshLockMethod(): Promise<LockMethod> {
      const lockMethod = await authenticator.getLockMethod().catch(() => 'unavailable' as const);
      setState({ lockMethod });
      return lockMethod;
    }

    async function runSystemActivity<Result>(
      startActivity: () => Promise<Result>,
    ): Promise<Result> {
      openActivityCount += 1;
      try {
        return await startActivity();
      } finally {
        openActivityCount -= 1;
      }
    }

    async function authenticateUser(): Promise<AuthenticationResult | 'failed'> {
      if ((await refreshLockMethod()) === 'unavailable') return 'failed';
      return runSystemActivity(() => authenticator.authenticateUser('Unlock your vault')).catch(
        () => 'failed',
      );
    }

    async function unlockVault(): Promise<void> {
      setState({ isAuthenticating: true });
      const result = await authenticateUser();
      setState({
        isAuthenticating: false,
        hasAuthenticationFailed: result !== 'authenticated' && result !== 'canceled',
      });
      if (result === 'authenticated') setState({ isLocked: false, hasEverUnlocked: true });
    }

    function handleAppStateChange(appState: AppStateStatus): void {
      if (appState === 'background' && !getState().backgroundPeriod) {
        // iOS shows its pickers inside the app, so there the background always means that the user left.
        const isSystemActivity = Platform.OS === 'android' && openActivityCount > 0;
        setState({ backgroundPeriod: { startTimeMs: Date.now(), isSystemActivity } });
      }

      const { backgroundPeriod } = getState();
      if (backgroundPeriod && shouldLock(backgroundPeriod, Date.now(), getAutoLockSeconds())) {
        setState({ isLocked: true });
      }

      if (appState === 'active') {
        setState({ backgroundPeriod: null });
        void refreshLockMethod();
      }
    }

    void refreshLockMethod();
    return {
      isLocked: true,
      hasEverUnlocked: false,
      isAuthenticating: false,
      hasAuthenticationFailed: false,
      lockMethod: null,
      backgroundPeriod: null,
      lockVault: () => setState({ isLocked: true }),
      unlockVault,
      handleAppStateChange,
      runSystemActivity,
    };
  });
}
