import type { Printer } from '@hearthfile/device';

import { readFileContent } from './readFileContent';
import type { FileContent } from './writePickedFile';

interface PrintJob extends FileContent {
  path: string;
  jobName: string;
}

export interface RecordingPrinter extends Printer {
  readonly printJobs: PrintJob[];
}

export function createPrinter(): RecordingPrinter {
  const printJobs: PrintJob[] = [];

  return {
    printJobs,

    async printPdf(path, jobName) {
      printJobs.push({ ...readFileContent(path), path, jobName });
    },
  };
}
