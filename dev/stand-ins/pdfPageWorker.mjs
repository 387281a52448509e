// pdfjs-dist is an ES module that uses import.meta, so Jest can run it only in a worker thread.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const LONG_EDGE_PX = 2400;
const JPEG_QUALITY = 90;

function resolveAssetDirectory(directoryName) {
  return fileURLToPath(
    new URL(`${directoryName}/`, import.meta.resolve('pdfjs-dist/package.json')),
  );
}

const pdf = await getDocument({
  data: new Uint8Array(await readFile(workerData.pdfPath)),
  cMapUrl: resolveAssetDirectory('cmaps'),
  standardFontDataUrl: resolveAssetDirectory('standard_fonts'),
  wasmUrl: resolveAssetDirectory('wasm'),
  verbosity: VerbosityLevel.ERRORS,
}).promise;
const page = await pdf.getPage(workerData.pageIndex + 1);
const pageSize = page.getViewport({ scale: 1 });
const viewport = page.getViewport({
  scale: LONG_EDGE_PX / Math.max(pageSize.width, pageSize.height),
});
const width = Math.round(viewport.width);
const height = Math.round(viewport.height);
const { canvas } = pdf.canvasFactory.create(width, height);
await page.render({ canvas, viewport }).promise;

const jpegBytes = new Uint8Array(await canvas.encode('jpeg', JPEG_QUALITY));
parentPort.postMessage({ jpegBytes, width, height });
await pdf.destroy();
