import { Coverable } from '@hearthfile/ui';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLockState } from '../app/AppRuntime';
import { useAppStateListener } from '../app/useAppStateListener';
import { LockScreen } from './LockScreen';

/** Keeps its children mounted while locked, so that a half-filled form survives. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, hasEverUnlocked, backgroundPeriod, handleAppStateChange } = useLockState(
    (state) => state,
  );
  useAppStateListener(handleAppStateChange);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // Covered in the background too, so that no frame of content precedes the lock on return.
  const isCovered = isLocked || backgroundPeriod?.isSystemActivity === false;
  return (
    <>
      {hasEverUnlocked && <Coverable isCovered={isCovered}>{children}</Coverable>}
      {isCovered && (
        <View role="dialog" aria-modal aria-label="Locked" style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}
