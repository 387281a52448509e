import { readFile } from 'node:fs/promises';

import type { BarcodeReader } from '@hearthfile/device';
import { once } from 'es-toolkit';

import { loadZxing } from './lazyPackages';
import { resolveWithin } from './resolveWithin';

/** Without `wasmBinary`, zxing-wasm downloads its WebAssembly from a CDN. */
const prepareZxing = once(async () => {
  const wasmBytes = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  loadZxing().prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });
});

export function createBarcodeReader(rootDirectory: string): BarcodeReader {
  return {
    async readBarcodes(imagePath) {
      const imageBytes = new Uint8Array(await readFile(resolveWithin(rootDirectory, imagePath)));
      await prepareZxing();
      const barcodes = await loadZxing().readBarcodes(imageBytes, {
        formats: ['PDF417'],
        textMode: 'Plain',
      });
      return barcodes.filter((barcode) => barcode.isValid).map((barcode) => barcode.text);
    },
  };
}
