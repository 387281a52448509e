import { createRequire } from 'node:module';

// These packages load native code or WebAssembly, which most tests never use.
// Jest has no dynamic import().
const requirePackage = createRequire(__filename);

export function loadSharp(): typeof import('sharp').default {
  return requirePackage('sharp');
}

export function loadTesseract(): typeof import('tesseract.js') {
  return requirePackage('tesseract.js');
}

export function loadZxing(): typeof import('zxing-wasm/reader') {
  return requirePackage('zxing-wasm/reader');
}
