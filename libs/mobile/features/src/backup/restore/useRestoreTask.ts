import {
  type RestoreFailure,
  type RestoreOptions,
  type RestoreProgress,
  runWithThrottledProgress,
  toRestoreFailure,
} from '@hearthfile/backup';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useKeepScreenOn } from './useKeepScreenOn';

/** What the user agreed to after a failure. */
export type RestoreConsents = Pick<
  RestoreOptions,
  'canProceedWithoutBackup' | 'shouldSkipUnavailableDocuments'
>;

export interface RestoreTask {
  hasStarted: boolean;
  /** Null while the task waits for a running backup. */
  progress: RestoreProgress | null;
  failure: RestoreFailure | null;
  /** A retry keeps the consents of earlier attempts. */
  startTask: (consents?: RestoreConsents) => void;
}

/** Runs an operation on a restore point, and cancels it when the user leaves the screen. */
export function useRestoreTask<Result>(
  runOperation: (options: RestoreOptions) => Promise<Result>,
  onSuccess: (result: Result) => void,
): RestoreTask {
  const [progress, setProgress] = useState<RestoreProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, variables, error, isIdle, isPending } = useMutation({
    mutationFn(consents: RestoreConsents) {
      setProgress(null);
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return runWithThrottledProgress<RestoreProgress, Result>(setProgress, (onProgress) =>
        runOperation({ ...consents, signal, onProgress }),
      );
    },
    onSuccess: (result) => onSuccess(result),
  });
  useKeepScreenOn(isPending);

  return {
    hasStarted: !isIdle,
    progress,
    failure: error && toRestoreFailure(error),
    startTask: (consents) => mutate({ ...variables, ...consents }),
  };
}
