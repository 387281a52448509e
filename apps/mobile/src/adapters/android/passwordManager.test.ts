import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { signIn, signUpWithPassword } from 'react-native-credentials-manager';

import { passwordManager } from './passwordManager';

jest.mock('react-native-credentials-manager', () => ({
  signIn: jest.fn(),
  signUpWithPassword: jest.fn(),
}));

const CREDENTIAL = { username: 'Backup key', password: 'ABCD-1234' };

it('resolves true when the password is saved', async () => {
  signUpWithPassword.mockResolvedValue({ type: 'password', username: 'Backup key', success: true });

  expect(await passwordManager.savePassword(CREDENTIAL)).toBe(true);
});

it('resolves false when the user declines the save prompt', async () => {
  signUpWithPassword.mockRejectedValue(createNativeError('CreateCredentialCancellationException'));

  expect(await passwordManager.savePassword(CREDENTIAL)).toBe(false);
});

it('rejects a save when no password provider is enabled', async () => {
  const error = createNativeError('CreateCredentialNoCreateOptionException');
  signUpWithPassword.mockRejectedValue(error);

  await expect(passwordManager.savePassword(CREDENTIAL)).rejects.toBe(error);
});

it('resolves the selected password', async () => {
  signIn.mockResolvedValue({ type: 'password', ...CREDENTIAL });

  expect(await passwordManager.pickPassword()).toEqual(CREDENTIAL);
});

it.each(['GetCredentialCancellationException', 'NoCredentialException'])(
  'resolves null for %s',
  async (code) => {
    signIn.mockRejectedValue(createNativeError(code));

    expect(await passwordManager.pickPassword()).toBeNull();
  },
);
