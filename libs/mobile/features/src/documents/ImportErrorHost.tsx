import { isDeviceError } from '@hearthfile/device';
import { ImportError } from '@hearthfile/scanning';
import { Button, Sheet } from '@hearthfile/ui';
import { createContext, type ReactNode, useState } from 'react';

import { useServices } from '../app/AppRuntime';
import { useRequiredContext } from '../app/useRequiredContext';
import { DISK_FULL_MESSAGE } from '../common/diskFullMessage';

const ShowImportErrorContext = createContext<((error: unknown) => void) | null>(null);

export function useShowImportError(): (error: unknown) => void {
  return useRequiredContext(ShowImportErrorContext, 'ImportErrorHost');
}

/** Shows why picking or importing a file failed, also after the screen that tried has closed. */
export function ImportErrorHost({ children }: { children: ReactNode }): ReactNode {
  const [error, setError] = useState<unknown>(null);
  return (
    <ShowImportErrorContext value={setError}>
      {children}
      {error !== null && <ImportErrorSheet error={error} onClose={() => setError(null)} />}
    </ShowImportErrorContext>
  );
}

function describeImportError(error: unknown): string {
  if (error instanceof ImportError) return error.userMessage;
  if (isDeviceError(error, 'unavailable'))
    return 'The camera isn’t available. Choose from photos instead.';
  if (isDeviceError(error, 'diskFull')) return DISK_FULL_MESSAGE;
  return 'The file wouldn’t open. Please try again.';
}

function ImportErrorSheet({ error, onClose }: { error: unknown; onClose: () => void }): ReactNode {
  const { systemSettings } = useServices();

  function openSettings(): void {
    onClose();
    void systemSettings.openAppSettings();
  }

  if (isDeviceError(error, 'permissionDenied')) {
    return (
      <Sheet
        title="Camera access is off"
        message="Let Hearthfile use the camera in your phone’s settings, or choose from photos instead."
        onClose={onClose}
      >
        <Button label="Open settings" onPress={openSettings} />
        <Button variant="plain" label="Not now" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Couldn’t add that" message={describeImportError(error)} onClose={onClose}>
      <Button variant="secondary" label="OK" onPress={onClose} />
    </Sheet>
  );
}
