import { DeviceError } from '@hearthfile/device';
import type { BackupFailure, Vault } from '@hearthfile/vault';
import { noop } from 'es-toolkit';

import { CorruptFileError } from './format/CorruptFileError';
import { NewerVersionError } from './format/manifest';
import { RestoreError, toRestoreFailure } from './restore/RestoreFailure';

const MAX_FAILURE_COUNT = 50;

function describeError(error: unknown): Pick<BackupFailure, 'code' | 'message'> {
  if (error instanceof DeviceError) return { code: error.code, message: error.message };
  if (
    error instanceof CorruptFileError ||
    error instanceof NewerVersionError ||
    error instanceof RestoreError
  ) {
    return { code: toRestoreFailure(error).code, message: error.message };
  }
  // The message of any other error is omitted: a JSON or SQL error can quote record content.
  return { code: 'unexpected', message: error instanceof Error ? error.name : typeof error };
}

/** Never rejects. A repeated failure replaces its last entry, so retries do not flush the log. */
export async function logFailure(
  vault: Vault,
  operation: BackupFailure['operation'],
  error: unknown,
): Promise<void> {
  const failure = { occurredAt: new Date().toISOString(), operation, ...describeError(error) };
  await vault.backupState
    .updateState(({ failures }) => {
      const lastFailure = failures.at(-1);
      const isRepeated = lastFailure?.operation === operation && lastFailure.code === failure.code;
      const earlierFailures = isRepeated ? failures.slice(0, -1) : failures;
      return { failures: [...earlierFailures, failure].slice(-MAX_FAILURE_COUNT) };
    })
    .catch(noop);
}
