import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useServices } from '../../app/AppRuntime';

/** Disables the screen timeout, which would suspend the app, while mounted with `isEnabled`. */
export function useKeepScreenOn(isEnabled: boolean): void {
  const { systemSettings } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    // A rejection only leaves the timeout as it was, so it must not fail the caller's operation.
    systemSettings.setScreenKeptOn(true).catch(noop);
    return () => void systemSettings.setScreenKeptOn(false).catch(noop);
  }, [isEnabled, systemSettings]);
}
