import { isDeviceError } from '@hearthfile/device';
import { ImportError } from '@hearthfile/scanning';
import { useShowToast } from '@hearthfile/ui';

import { useServices } from '../app/AppRuntime';
import { DISK_FULL_MESSAGE } from '../shared/diskFullMessage';

function describeImportError(error: unknown): string {
  if (error instanceof ImportError) return error.userMessage;
  if (isDeviceError(error, 'permissionDenied'))
    return 'Hearthfile isn’t allowed to use the camera.';
  if (isDeviceError(error, 'unavailable'))
    return 'The camera isn’t available. Choose from photos instead.';
  if (isDeviceError(error, 'diskFull')) return DISK_FULL_MESSAGE;
  return 'Couldn’t open that file. Please try again.';
}

/** Returns the function that tells the user why picking or importing a file failed. */
export function useShowImportError(): (error: unknown) => void {
  const showToast = useShowToast();
  const { systemSettings } = useServices();
  const settingsAction = {
    label: 'Open settings',
    onPress: () => void systemSettings.openAppSettings(),
  };
  return (error) =>
    showToast({
      isError: true,
      message: describeImportError(error),
      action: isDeviceError(error, 'permissionDenied') ? settingsAction : undefined,
    });
}
