import type { Printer } from '@hearthfile/device';
import Print from 'react-native-print';

export const printer: Printer = {
  async printPdf(path, jobName) {
    // Android would try to download a file URI over HTTP.
    await Print.print({ filePath: path, jobName });
  },
};
