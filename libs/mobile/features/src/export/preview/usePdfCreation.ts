import { getToday } from '@hearthfile/domain';
import {
  buildPrintout,
  type CreatedPdf,
  createPdf,
  loadProfileContent,
  type PrintRequest,
} from '@hearthfile/pdf';
import { noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../app/AppRuntime';
import { useVault } from '../../app/vaultQueries';

type CreationState =
  | { status: 'creating'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; pdf: CreatedPdf };

interface PdfCreation {
  state: CreationState;
  retryCreation: () => void;
  /** Leaves the file in the cache until the next launch, because another app may read it later. */
  retainFile: () => void;
}

const INITIAL_STATE: CreationState = { status: 'creating', fraction: 0 };

/** Creates the PDF on mount. Unmounting cancels the work, or deletes the finished file. */
export function usePdfCreation(profileId: string, request: PrintRequest): PdfCreation {
  const services = useServices();
  const vault = useVault();
  const [state, setState] = useState(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);
  const isRetainedRef = useRef(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(nextState: CreationState): void {
      if (!signal.aborted) setState(nextState);
    }

    async function createRequestedPdf(): Promise<CreatedPdf> {
      const content = await loadProfileContent(vault, profileId);
      if (!content) throw new RangeError(`profileId ${profileId} is not in the vault`);
      const onProgress = (fraction: number): void => updateState({ status: 'creating', fraction });
      return createPdf(services, vault, buildPrintout(content, request, getToday()), {
        signal,
        onProgress,
      });
    }

    updateState(INITIAL_STATE);
    const pendingPdf = createRequestedPdf();
    pendingPdf.then(
      (pdf) => updateState({ status: 'ready', pdf }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
    return () => {
      controller.abort();
      if (!isRetainedRef.current) pendingPdf.then((pdf) => pdf.deleteFile()).catch(noop);
    };
  }, [profileId, request, retryCount, services, vault]);

  return {
    state,
    retryCreation: () => setRetryCount((count) => count + 1),
    retainFile: () => {
      isRetainedRef.current = true;
    },
  };
}
