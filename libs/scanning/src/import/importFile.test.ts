import { PDFDocument } from '@cantoo/pdf-lib';
import { createTestPhone } from '@hearthfile/test/createTestPhone';
import { buildRecognizedPage } from '@hearthfile/test/recognizedPages';
import sharp from 'sharp';

import { importFile } from './importFile';
import { importPhoto } from './importPhoto';

let services;

beforeEach(() => {
  ({ services } = createTestPhone());
  jest
    .spyOn(services.textRecognizer, 'recognizeText')
    .mockResolvedValue(buildRecognizedPage('Policy HO-220417').lines);
  jest.spyOn(services.barcodeReader, 'readBarcodes').mockResolvedValue([]);
});

function createImage(width = 300, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

async function createPdf(pageCount, passwords?) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) pdf.addPage([600, 60]);
  if (passwords) pdf.encrypt(passwords);
  return pdf.save();
}

async function pickFile(fileName, bytes) {
  const { cacheDirectory } = await services.fileSystem.getDirectories();
  const path = `${cacheDirectory}/${fileName}`;
  await services.fileSystem.writeFile(path, await bytes);
  return { path, fileName };
}

async function importBytes(fileName, bytes, options?) {
  return importFile(services, await pickFile(fileName, bytes), options);
}

async function listCacheFiles() {
  return services.fileSystem.listDirectory(
    (await services.fileSystem.getDirectories()).cacheDirectory,
  );
}

describe('an image', () => {
  it('becomes a JPEG with its recognized text', async () => {
    const { draft } = await importBytes('card.png', createImage().png().toBuffer());

    expect(draft).toMatchObject({
      mime: 'image/jpeg',
      fileName: 'card.jpg',
      pageCount: 1,
      ocrText: 'Policy HO-220417',
    });
  });

  it.each([
    [4800, 2400],
    [300, 300],
  ])('that is %i px wide is stored at %i px', async (width, expected) => {
    const { draft } = await importBytes('card.jpg', createImage(width).jpeg().toBuffer());

    expect(await sharp(draft.bytes).metadata()).toMatchObject({ format: 'jpeg', width: expected });
  });

  it.each([
    [1, 'northwest', 300],
    [2, 'northeast', 300],
    [3, 'southeast', 300],
    [4, 'southwest', 300],
    [5, 'northwest', 200],
    [6, 'southwest', 200],
    [7, 'southeast', 200],
    [8, 'northeast', 200],
  ])(
    'with EXIF orientation %i has its %s corner at the top left',
    async (orientation, gravity, expectedWidth) => {
      const mark = {
        input: { create: { width: 40, height: 40, channels: 3, background: 'black' } },
        gravity,
      };
      const { draft } = await importBytes(
        'card.jpg',
        createImage().composite([mark]).withMetadata({ orientation }).jpeg().toBuffer(),
      );

      const { data, info } = await sharp(draft.bytes)
        .threshold()
        .raw()
        .toBuffer({ resolveWithObject: true });
      expect([data[0], info.width]).toEqual([0, expectedWidth]);
    },
  );

  it('loses its GPS data', async () => {
    const { draft } = await importBytes(
      'card.jpg',
      createImage()
        .withExif({ IFD3: { GPSLatitude: '45/1 31/1 0/1' } })
        .jpeg()
        .toBuffer(),
    );

    expect((await sharp(draft.bytes).metadata()).exif).toBeUndefined();
  });

  it('has the same hash when it is added twice', async () => {
    const first = await importBytes('card.png', createImage().png().toBuffer());
    const second = await importBytes('copy.png', createImage().png().toBuffer());

    expect(second.draft.sha256).toBe(first.draft.sha256);
  });

  it('keeps its barcode when text recognition fails', async () => {
    services.textRecognizer.recognizeText.mockRejectedValue(new Error('recognizer failed'));
    services.barcodeReader.readBarcodes.mockResolvedValue(['payload']);

    expect((await importBytes('card.jpg', createImage().jpeg().toBuffer())).pages).toEqual([
      { lines: [], barcodes: ['payload'] },
    ]);
  });

  it('keeps its text when the barcode reader fails', async () => {
    services.barcodeReader.readBarcodes.mockRejectedValue(new Error('reader failed'));

    expect((await importBytes('card.jpg', createImage().jpeg().toBuffer())).draft.ocrText).toBe(
      'Policy HO-220417',
    );
  });
});

describe('a PDF', () => {
  it('of 50 pages has only its first 3 recognized', async () => {
    const { draft, pages } = await importBytes('policy.pdf', createPdf(50));

    expect([draft.pageCount, pages.length]).toEqual([50, 3]);
  });

  it('is identified by its content when its name has no extension', async () => {
    expect((await importBytes('download', createPdf(1))).draft.mime).toBe('application/pdf');
  });

  it('that needs a password is kept unread', async () => {
    expect(await importBytes('policy.pdf', createPdf(1, { userPassword: 'secret' }))).toMatchObject(
      { draft: { pageCount: null, ocrText: null }, pages: [] },
    );
  });

  it('with only an owner password is read', async () => {
    expect(
      (await importBytes('policy.pdf', createPdf(1, { ownerPassword: 'secret' }))).draft,
    ).toMatchObject({ pageCount: 1, ocrText: 'Policy HO-220417' });
  });

  it('is kept when its pages cannot be rendered', async () => {
    jest
      .spyOn(services.pdfPageRenderer, 'renderPage')
      .mockRejectedValue(new Error('renderer failed'));

    expect((await importBytes('policy.pdf', createPdf(2))).draft).toMatchObject({
      pageCount: 2,
      ocrText: null,
    });
  });

  it('reports progress after each page', async () => {
    const onProgress = jest.fn();

    await importBytes('policy.pdf', createPdf(3), { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });
});

it.each([
  [
    'This file is 25.1 MB. The limit is 25 MB.',
    'a.pdf',
    () => new Uint8Array(25 * 1024 * 1024 + 1),
  ],
  ['This PDF has 51 pages. The limit is 50.', 'a.pdf', () => createPdf(51)],
  ['This file is empty.', 'a.jpg', () => new Uint8Array()],
  ['This file is named like a PDF, but it isn’t one.', 'a.pdf', () => Buffer.from('<html>')],
  [
    'This file is named like a photo, but it’s a PDF. Rename it to end in .pdf.',
    'a.jpg',
    () => createPdf(1),
  ],
  ['This PDF is damaged and can’t be opened.', 'a.pdf', () => Buffer.from('%PDF-1.7\n')],
  [
    'This file is damaged, or isn’t a kind of photo or PDF that this phone can open.',
    'a.jpg',
    () => Buffer.from('text'),
  ],
])('refuses a file with "%s"', async (userMessage, fileName, createBytes) => {
  await expect(importBytes(fileName, createBytes())).rejects.toMatchObject({
    name: 'ImportError',
    userMessage,
  });
});

describe('leaves no plaintext file', () => {
  it.each([
    ['card.jpg', () => createImage().jpeg().toBuffer()],
    ['policy.pdf', () => createPdf(1)],
  ])('after importing %s', async (fileName, createBytes) => {
    await importBytes(fileName, createBytes());

    expect(await listCacheFiles()).toEqual([]);
  });

  it('after a refusal', async () => {
    await expect(importBytes('policy.pdf', createPdf(51))).rejects.toThrow('pageCount 51');

    expect(await listCacheFiles()).toEqual([]);
  });

  it('after a cancellation during recognition', async () => {
    const controller = new AbortController();
    services.textRecognizer.recognizeText.mockImplementation(async () => controller.abort());

    await expect(
      importBytes('card.jpg', createImage().jpeg().toBuffer(), { signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });

    expect(await listCacheFiles()).toEqual([]);
  });

  it('after importing a profile photo', async () => {
    await importPhoto(services, await pickFile('maya.jpg', createImage().jpeg().toBuffer()));

    expect(await listCacheFiles()).toEqual([]);
  });
});

it('stores a profile photo at 512 px', async () => {
  const draft = await importPhoto(
    services,
    await pickFile('maya.png', createImage(2048, 1024).png().toBuffer()),
  );

  expect(await sharp(draft.bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 512,
    height: 256,
  });
});
