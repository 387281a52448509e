import { DeviceError, type PasswordManager, type SavedPassword } from '@hearthfile/device';

/** `unavailable` is iOS. `accept` and `decline` are the user's response to each prompt. */
export type PasswordManagerMode = 'unavailable' | 'accept' | 'decline';

export interface FakePasswordManager extends PasswordManager {
  mode: PasswordManagerMode;
  /** Oldest first. The picker returns the last one. */
  readonly savedPasswords: SavedPassword[];
}

/** Pass one `savedPasswords` array to two phones to simulate a shared account. */
export function createFakePasswordManager(
  mode: PasswordManagerMode = 'unavailable',
  savedPasswords: SavedPassword[] = [],
): FakePasswordManager {
  /** Returns whether the user accepts the prompt. */
  function showPrompt(): boolean {
    if (passwordManager.mode === 'unavailable') {
      throw new DeviceError('unavailable', 'password manager mode is unavailable');
    }
    return passwordManager.mode === 'accept';
  }

  const passwordManager: FakePasswordManager = {
    mode,
    savedPasswords,

    async isAvailable() {
      return passwordManager.mode !== 'unavailable';
    },

    async savePassword(credential) {
      const isAccepted = showPrompt();
      if (isAccepted) savedPasswords.push(credential);
      return isAccepted;
    },

    async pickPassword() {
      const isAccepted = showPrompt();
      return isAccepted ? (savedPasswords.at(-1) ?? null) : null;
    },
  };
  return passwordManager;
}
