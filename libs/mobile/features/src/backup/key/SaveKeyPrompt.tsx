import { useEffect } from 'react';

import { useLockState, useSetting } from '../../app/AppRuntime';
import { useBackupStatus } from '../useBackup';
import { useSaveKey } from './useSaveKey';

/**
 * Asks once for each key to save it in the password manager. It waits for the answer to a restore
 * offer, because a restore into an empty vault replaces the key.
 */
export function SaveKeyPrompt(): null {
  const saveKey = useSaveKey();
  const [isFirstRunComplete] = useSetting('isFirstRunComplete');
  const isLocked = useLockState((state) => state.isLocked);
  const isPromptDue = useBackupStatus(
    ({ hasPasswordManager, keyState, pauseReason, restoreOffer }) =>
      hasPasswordManager && keyState === 'notSaved' && !pauseReason && !restoreOffer,
  );

  const shouldPrompt = isPromptDue && isFirstRunComplete && !isLocked;
  useEffect(() => {
    if (shouldPrompt) saveKey();
  }, [saveKey, shouldPrompt]);
  return null;
}
