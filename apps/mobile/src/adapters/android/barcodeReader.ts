import type { BarcodeReader } from '@hearthfile/device';
import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';
import { compact } from 'es-toolkit';

import { toFileUri } from '../paths';

export const barcodeReader: BarcodeReader = {
  async readBarcodes(imagePath) {
    const barcodes = await BarcodeScanning.scan(toFileUri(imagePath));
    const pdf417Barcodes = barcodes.filter(({ format }) => format === BarcodeFormat.PDF417);
    // Despite its type, `value` is null when the payload is not UTF-8.
    return compact(pdf417Barcodes.map(({ value }) => value));
  },
};
