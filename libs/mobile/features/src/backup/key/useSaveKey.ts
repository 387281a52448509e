import { useShowToast } from '@hearthfile/ui';
import { useMutation } from '@tanstack/react-query';

import { useBackup } from '../useBackup';

/** Returns the function that shows the password manager's save prompt. */
export function useSaveKey(): () => void {
  const { keys } = useBackup();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    async mutationFn() {
      await keys.markKeyPrompted();
      if (await keys.saveKeyToPasswordManager()) showToast({ message: 'Backup key saved' });
    },
    onError: () =>
      showToast({
        message:
          'Couldn’t reach your password manager. Keep the recovery code from Settings instead.',
        isError: true,
      }),
  });
  return mutate;
}
