import { PDFDocument } from '@cantoo/pdf-lib';
import { createHtmlToPdfConverter } from '@hearthfile/dev/stand-ins/htmlToPdfConverter';
import { createPhoneControls } from '@hearthfile/dev/stand-ins/phoneControls';
import { createPhoneServices } from '@hearthfile/dev/stand-ins/phoneServices';
import { formatDate, getToday, RECORD_TYPES } from '@hearthfile/domain';
import { buildEmergencySummary, buildExport, createPdf, loadProfileContent } from '@hearthfile/pdf';
import { openVault } from '@hearthfile/vault';
import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildProfile, buildRecord } from '../builders';
import { buildPdfAttachment, buildPhotoAttachment, toPdfAttachment } from '../pdf/buildAttachments';
import { readPdfPages } from '../pdf/readPdfPages';

const htmlToPdfConverter = createHtmlToPdfConverter();

test.afterAll(() => htmlToPdfConverter.close());

function buildWholeExport(content) {
  return buildExport(
    content,
    { itemIds: null, shouldIncludeAttachments: true, isRevealed: false },
    getToday(),
  );
}

function buildSummary(content) {
  return buildEmergencySummary(content, { today: getToday(), isRevealed: false });
}

/** Saves a profile with `records`, prints it with Chromium and reads the pages of the PDF. */
async function printProfile({
  name = 'Maya Rivera',
  records = [],
  regionCode = 'US',
  buildPrintout = buildWholeExport,
}) {
  const standIns = createPhoneServices(
    test.info().outputPath('phone'),
    test.info().outputPath('drive'),
    createPhoneControls({ regionCode }),
  );
  const services = { ...standIns, htmlToPdfConverter };
  const vault = await openVault(services);
  const profile = await vault.profiles.saveProfile(buildProfile({ name }));
  await vault.records.saveRecords(records.map((record) => buildRecord(profile.id, record)));

  const { path } = await createPdf(
    services,
    vault,
    buildPrintout(await loadProfileContent(vault, profile.id)),
  );
  await vault.close();
  return readPdfPages(await services.fileSystem.readFile(path));
}

function buildMedications(count) {
  return range(count).map((index) => ({
    typeCode: 'medication',
    values: { medicationName: `Drug${index}`, status: 'current' },
    notes: `First line\nEnd${index}`,
  }));
}

for (const text of ['Глюкоза', '李明', 'give if <70 & drowsy', '<script>']) {
  test(`prints ${text} unchanged in a record`, async () => {
    const [page] = await printProfile({ records: [{ notes: text }] });

    expect(page.bodyText).toContain(`Notes ${text}`);
  });

  test(`prints ${text} unchanged in the footer`, async () => {
    const [page] = await printProfile({ name: text });

    expect(page.footerText).toBe(`${text} · Printed ${formatDate(getToday())} Page 1 of 1`);
  });
}

for (const regionCode of ['US', 'DE']) {
  test(`keeps each of 6 photos within the margins of one page for regionCode ${regionCode}`, async () => {
    const sizes = [
      [1600, 1000],
      [1601, 1000],
      [1800, 2400],
      [2400, 1800],
      [400, 2400],
      [2000, 2000],
    ];
    const attachments = await Promise.all(
      sizes.map(([width, height]) => buildPhotoAttachment('Photo.jpg', width, height)),
    );

    const pages = await printProfile({ records: [{ attachments }], regionCode });

    const results = pages.flatMap(({ height, imageBounds }) =>
      imageBounds.map(({ top, bottom }) => top >= 40 && bottom <= height - 56),
    );
    expect(results).toEqual([true, true, true, true, true, true]);
  });
}

test('appends all 5 pages of an attached PDF', async () => {
  const attachments = [await buildPdfAttachment('Report.pdf', [0, 0, 0, 0, 0])];

  const [, ...appendedPages] = await printProfile({ records: [{ attachments }] });

  expect(appendedPages.map(({ bodyText }) => bodyText)).toEqual([
    'Attached sheet 1',
    'Attached sheet 2',
    'Attached sheet 3',
    'Attached sheet 4',
    'Attached sheet 5',
  ]);
});

test('numbers rotated pages in an upright footer', async () => {
  const attachments = [await buildPdfAttachment('Report.pdf', [90, 180, 270])];

  const pages = await printProfile({ records: [{ attachments }] });

  expect(
    pages.map(({ footerText }) => /^Maya Rivera · Printed .*(Page \d of \d)/.exec(footerText)?.[1]),
  ).toEqual(['Page 1 of 4', 'Page 2 of 4', 'Page 3 of 4', 'Page 4 of 4']);
});

test('fits an attached Letter page to A4 paper', async () => {
  const attachments = [await buildPdfAttachment('Report.pdf', [0])];

  const [, appendedPage] = await printProfile({ records: [{ attachments }], regionCode: 'DE' });

  expect(appendedPage).toMatchObject({ width: 595, height: 842 });
});

test('appends a PDF that has only an owner password', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Restricted letter');
  pdf.encrypt({ ownerPassword: 'owner', userPassword: '' });

  const [, appendedPage] = await printProfile({
    records: [{ attachments: [await toPdfAttachment(pdf, 'Letter.pdf')] }],
  });

  expect(appendedPage.bodyText).toBe('Restricted letter');
});

test('splits no row across pages', async () => {
  const pages = await printProfile({ records: buildMedications(40) });

  const rowStartsByPage = pages.map(({ bodyText }) => bodyText.match(/(?<=Drug)\d+/g));
  const rowEndsByPage = pages.map(({ bodyText }) => bodyText.match(/(?<=End)\d+/g));
  expect(rowEndsByPage).toEqual(rowStartsByPage);
});

test('ends no page with a heading', async () => {
  const records = RECORD_TYPES.map(({ code }) => ({
    typeCode: code,
    values: {},
    notes: 'LastWord',
  }));

  const pages = await printProfile({ records });

  expect(new Set(pages.map(({ bodyText }) => bodyText.split(' ').at(-1)))).toEqual(
    new Set(['LastWord']),
  );
});

test('prints every line of a note that is longer than a page', async () => {
  const notes = range(120)
    .map((index) => `Line${index}`)
    .join('\n');

  const pages = await printProfile({ records: [{ notes }] });

  expect(pages.flatMap(({ bodyText }) => bodyText.match(/Line\d+/g) ?? [])).toHaveLength(120);
});

test('prints an emergency summary with 10 medications on one page', async () => {
  expect(
    await printProfile({ records: buildMedications(10), buildPrintout: buildSummary }),
  ).toHaveLength(1);
});

test('continues an emergency summary on a second page rather than omit a medication', async () => {
  const [firstPage, secondPage] = await printProfile({
    records: buildMedications(30),
    buildPrintout: buildSummary,
  });

  expect((firstPage.bodyText + secondPage.bodyText).match(/Drug\d+/g)).toHaveLength(30);
});
