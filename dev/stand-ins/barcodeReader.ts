import { readFile } from 'node:fs/promises';

import type { BarcodeReader } from '@hearthfile/device';
import { once } from 'es-toolkit';

import { loadSharp, loadZxing } from './lazyPackages';
import { resolveWithin } from './resolveWithin';

/** ZXing cannot resolve bars that are about one pixel wide, so a small image is enlarged. */
const MIN_EDGE_PX = 1800;

/** Without `wasmBinary`, zxing-wasm downloads its WebAssembly from a CDN. */
const prepareZxing = once(async () => {
  const wasmBytes = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  loadZxing().prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });
});

export function createBarcodeReader(rootDirectory: string): BarcodeReader {
  return {
    async readBarcodes(imagePath) {
      const sharp = loadSharp();
      const jpegBytes = await sharp(resolveWithin(rootDirectory, imagePath))
        .resize(MIN_EDGE_PX, MIN_EDGE_PX, { fit: 'inside', withoutReduction: true })
        .jpeg({ quality: 95 })
        .toBuffer();
      await prepareZxing();
      const barcodes = await loadZxing().readBarcodes(new Uint8Array(jpegBytes), {
        formats: ['PDF417'],
        textMode: 'Plain',
      });
      return barcodes.filter((barcode) => barcode.isValid).map((barcode) => barcode.text);
    },
  };
}
