import { basename } from 'node:path';

import { loadSharp } from '@hearthfile/dev/stand-ins/lazyPackages';
import { DeviceError } from '@hearthfile/device';
import { buildDocument, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';
import { buildPdfAttachment, buildPhotoAttachment } from '@hearthfile/test/pdf/buildAttachments';
import { TODAY } from '@hearthfile/test/pdf/buildContent';

import { buildExport } from './content/export/buildExport';
import { loadProfileContent } from './content/ProfileContent';
import { createPdf } from './createPdf';

let phone;
let vault;
let profileId;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`), advanceTimers: true });
  ({ phone, vault, profileId } = await createTestVault());
});

afterEach(() => jest.useRealTimers());

function saveRecordWith(...attachments) {
  return vault.records.saveRecord(buildRecord(profileId, { attachments }));
}

async function buildPrintout() {
  const content = await loadProfileContent(vault, profileId);
  return buildExport(
    content,
    { itemIds: null, shouldIncludeAttachments: true, isRevealed: false },
    TODAY,
  );
}

async function exportProfile(options) {
  return createPdf(phone.services, vault, await buildPrintout(), options);
}

async function listCacheEntries() {
  const { cacheDirectory } = await phone.services.fileSystem.getDirectories();
  return phone.services.fileSystem.listDirectory(cacheDirectory);
}

it('names the file after the profile, the title and the date', async () => {
  const { path } = await exportProfile();

  expect(basename(path)).toBe('Maya Rivera - Records - 2027-01-09.pdf');
});

it('allows the HTML to load only inline data', async () => {
  await exportProfile();

  expect(phone.htmlToPdfConverter.conversions[0].html).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:;`,
  );
});

it('leaves nothing in the cache after deleteFile', async () => {
  await saveRecordWith(await buildPhotoAttachment('Front.jpg', 160, 100));

  const { deleteFile } = await exportProfile();
  await deleteFile();

  expect(await listCacheEntries()).toEqual([]);
});

it('reports progress after each attachment and each final step', async () => {
  await saveRecordWith(
    await buildPhotoAttachment('Front.jpg', 160, 100),
    await buildPhotoAttachment('Back.jpg', 161, 100),
  );
  const fractions = [];

  await exportProfile({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

it('converts nothing after signal is aborted', async () => {
  await saveRecordWith(await buildPhotoAttachment('Front.jpg', 160, 100));
  const controller = new AbortController();

  await expect(
    exportProfile({ signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow('signal was aborted');

  expect(phone.htmlToPdfConverter.conversions).toEqual([]);
});

it('runs one conversion at a time across concurrent jobs', async () => {
  const { convertHtml } = phone.htmlToPdfConverter;
  const concurrencySamples = [];
  let activeCount = 0;
  jest.spyOn(phone.htmlToPdfConverter, 'convertHtml').mockImplementation(async (html, layout) => {
    concurrencySamples.push(++activeCount);
    await new Promise((resolve) => setTimeout(resolve, 20));
    activeCount -= 1;
    return convertHtml(html, layout);
  });

  await Promise.all([exportProfile(), exportProfile()]);

  expect(concurrencySamples).toEqual([1, 1, 1, 1]);
});

describe('attachments', () => {
  it('resizes a photo to 1,400 px before embedding it', async () => {
    await saveRecordWith(await buildPhotoAttachment('Page.jpg', 1800, 2400));

    await exportProfile();

    const [, base64] = /data:image\/jpeg;base64,([^"]+)/.exec(
      phone.htmlToPdfConverter.conversions[0].html,
    );
    expect(await loadSharp()(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
      width: 1050,
      height: 1400,
    });
  });

  it('converts large photos in batches', async () => {
    await saveRecordWith(
      ...(await Promise.all(
        [160, 161, 162].map((width) => buildPhotoAttachment('Page.jpg', width, 100)),
      )),
    );
    jest
      .spyOn(phone.services.crypto, 'encodeBase64')
      .mockResolvedValueOnce('A'.repeat(2_500_000))
      .mockResolvedValueOnce('A'.repeat(2_500_000));

    await exportProfile();

    const [firstBatch, secondBatch] = phone.htmlToPdfConverter.conversions;
    expect([firstBatch, secondBatch].map(({ html }) => html.match(/<figure/g).length)).toEqual([
      2, 1,
    ]);
  });

  it('appends a PDF once when two records share it', async () => {
    const attachment = await buildPdfAttachment('Letter.pdf', [0, 0]);
    await saveRecordWith(attachment);
    await vault.records.saveRecord(
      buildRecord(profileId, {
        typeCode: 'visa',
        values: { country: 'Utopia' },
        attachments: [attachment],
      }),
    );

    expect((await exportProfile()).pageCount).toBe(3);
  });

  it('names a PDF that needs a password', async () => {
    await saveRecordWith({ ...(await buildPdfAttachment('Lease.pdf', [0])), pageCount: null });

    expect((await exportProfile()).omissions).toEqual(['Lease.pdf needs a password.']);
  });

  it('prints the name of an omitted attachment', async () => {
    await saveRecordWith({ ...(await buildPdfAttachment('Lease.pdf', [0])), pageCount: null });

    await exportProfile();

    expect(phone.htmlToPdfConverter.conversions[0].html).toContain(
      'Left out: Lease.pdf needs a password.',
    );
  });

  it.each([
    ['Scan.jpg', 'image/jpeg'],
    ['Scan.pdf', 'application/pdf'],
  ])('names %s when it cannot be decoded', async (fileName, mime) => {
    await saveRecordWith(buildDocument('truncated', { fileName, mime }));

    expect((await exportProfile()).omissions).toEqual([`${fileName} is damaged or can’t be read.`]);
  });

  it('names an attachment whose stored file fails decryption', async () => {
    await saveRecordWith(await buildPdfAttachment('Lease.pdf', [0]));
    jest
      .spyOn(vault.documents, 'readOriginal')
      .mockRejectedValue(new DeviceError('decryptionFailed', 'tag mismatch'));

    expect((await exportProfile()).omissions).toEqual(['Lease.pdf is damaged or can’t be read.']);
  });

  it('names a PDF that exceeds the limit of appended bytes', async () => {
    await saveRecordWith(await buildPdfAttachment('Lease.pdf', [0]));
    const printout = await buildPrintout();
    printout.blocks.at(-1).document.sizeBytes = 101 * 1024 * 1024;

    expect((await createPdf(phone.services, vault, printout)).omissions).toEqual([
      'Lease.pdf would take this PDF over 100 MB.',
    ]);
  });

  it('rejects instead of omitting a photo when the disk is full', async () => {
    await saveRecordWith(await buildPhotoAttachment('Front.jpg', 160, 100));
    jest
      .spyOn(phone.services.fileSystem, 'writeFile')
      .mockRejectedValueOnce(new DeviceError('diskFull', 'ENOSPC'));

    await expect(exportProfile()).rejects.toMatchObject({ code: 'diskFull' });
  });
});
