import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { createBarcodeReader } from '@hearthfile/dev/stand-ins/barcodeReader';
import { createFileSystem } from '@hearthfile/dev/stand-ins/fileSystem';
import { createImageResizer } from '@hearthfile/dev/stand-ins/imageResizer';
import { nodeCrypto } from '@hearthfile/dev/stand-ins/nodeCrypto';
import { createPdfPageRenderer } from '@hearthfile/dev/stand-ins/pdfPageRenderer';
import { createTextRecognizer } from '@hearthfile/dev/stand-ins/textRecognizer';
import type { PickedFile } from '@hearthfile/device';
import { getToday } from '@hearthfile/domain';
import {
  classifyDocument,
  extractDocument,
  type Extraction,
  ImportError,
  importFile,
  type ImportServices,
} from '@hearthfile/scanning';

type ScanResult = Extraction | { error: string };

const EMPTY_EXTRACTION: Extraction = { holderName: null, holderBirthDate: null, records: [] };

function createServices(rootDirectory: string): ImportServices {
  return {
    barcodeReader: createBarcodeReader(rootDirectory),
    crypto: nodeCrypto,
    fileSystem: createFileSystem(rootDirectory),
    imageResizer: createImageResizer(rootDirectory),
    pdfPageRenderer: createPdfPageRenderer(rootDirectory),
    textRecognizer: createTextRecognizer(rootDirectory),
  };
}

/** Copies the file as a picker does, because the import deletes its input. */
async function pickFile({ fileSystem }: ImportServices, filePath: string): Promise<PickedFile> {
  const { cacheDirectory } = await fileSystem.getDirectories();
  const fileName = basename(filePath);
  const path = join(cacheDirectory, fileName);
  await copyFile(filePath, path).catch((cause: unknown) => {
    throw new ImportError(
      `filePath ${filePath} cannot be copied`,
      'This file is missing or can’t be opened.',
      { cause },
    );
  });
  return { path, fileName };
}

async function scanFile(services: ImportServices, filePath: string): Promise<ScanResult> {
  try {
    const { pages } = await importFile(services, await pickFile(services, filePath));
    const typeCode = classifyDocument(pages);
    return typeCode ? extractDocument(pages, typeCode, getToday()) : EMPTY_EXTRACTION;
  } catch (error) {
    if (error instanceof ImportError) return { error: error.userMessage };
    throw error;
  }
}

async function printScanResults(filePaths: string[]): Promise<void> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'hearthfile-scan-'));
  try {
    const services = createServices(rootDirectory);
    for (const filePath of filePaths)
      console.log(JSON.stringify(await scanFile(services, filePath)));
  } finally {
    await rm(rootDirectory, { recursive: true });
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s scan -- FILE...');
  process.exitCode = 2;
} else {
  void printScanResults(filePaths);
}
