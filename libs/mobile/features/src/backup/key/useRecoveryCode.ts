import { createNoticePdf } from '@hearthfile/pdf';
import { useShowToast } from '@hearthfile/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../app/AppRuntime';
import { useBackup, useDriveName } from '../useBackup';

/** Its `data` is the code once the user has authenticated, and null after a cancellation. */
export function useRecoveryCodeReveal(): UseMutationResult<string | null, Error, void> {
  const { authenticator } = useServices();
  const { keys } = useBackup();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn() {
      const result = await authenticator.authenticateUser('Show your recovery code');
      return result === 'authenticated' ? keys.getRecoveryCode() : null;
    },
    onError: () =>
      showToast({ message: 'Couldn’t show your code. Please try again.', isError: true }),
  });
}

export function useRecoveryCodePrinting(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const driveName = useDriveName();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn(code: string) {
      const pdf = await createNoticePdf(services, {
        title: 'Hearthfile recovery code',
        code,
        paragraphs: [
          `This code opens the Hearthfile backups in your ${driveName}.`,
          'On a new phone, install Hearthfile, sign in to the same cloud account and choose “Restore your vault”. Type this code if Hearthfile asks for your backup key. Capitals, spaces and dashes don’t matter.',
          'Keep this page with your important papers. Anyone who has both this code and your cloud account can read your records.',
        ],
      });
      await services.printer.printPdf(pdf.path, pdf.name).finally(() => pdf.deleteFile());
    },
    onError: () =>
      showToast({ message: 'Couldn’t print your code. Please try again.', isError: true }),
  });
}
