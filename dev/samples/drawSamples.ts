// Redraws files/ from templates/. Usage: npx tsx dev/samples/drawSamples.ts
import { writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { pathToFileURL } from 'node:url';

import { toSVG } from 'bwip-js/node';
import { chromium, type Page } from 'playwright-core';
import sharp from 'sharp';

import { findChromiumPath } from '../stand-ins/findChromiumPath';
import { getSamplePath } from './getSamplePath';
import { SAMPLE_IMAGE_NAMES, type SampleFileName } from './sampleFileNames';

/** AAMVA data elements, by element ID. */
const LICENSE_ELEMENTS = {
  DAQ: 'D4820917',
  DCS: 'RIVERA',
  DAC: 'ELENA',
  DCA: 'C',
  DCB: 'NONE',
  DBD: '03042022',
  DBB: '08141985',
  DBA: '08142027',
  DBC: '2',
  DAG: '128 ALDER STREET',
  DAI: 'LAKESIDE',
  DAJ: 'WM',
  DAK: '001420000',
  DCG: 'USA',
};

function drawLicenseBarcode(): string {
  const elements = Object.entries(LICENSE_ELEMENTS).map(([id, value]) => id + value);
  const subfile = `DL${elements.join('\n')}\r`;
  // Unassigned issuer 636999, standard version 10, and one subfile at offset 31.
  const header = `@\n\x1e\rANSI 636999100001DL0031${String(subfile.length).padStart(4, '0')}`;
  const options = { bcid: 'pdf417', text: header + subfile, columns: 10, eclevel: 5 };
  return toSVG(options);
}

async function drawSample(page: Page, fileName: SampleFileName): Promise<void> {
  const { name, ext: extension } = parse(fileName);
  const outputPath = getSamplePath(fileName);
  const body = page.locator('body');
  await page.goto(pathToFileURL(join(__dirname, 'templates', `${name}.html`)).href);
  await page.evaluate(() => document.fonts.ready);
  if (fileName === 'drivers-license-back.jpg') {
    await page
      .locator('.barcode')
      .evaluate((element, svg) => (element.innerHTML = svg), drawLicenseBarcode());
  }

  if (extension === '.pdf') {
    await page.pdf({ path: outputPath, format: 'Letter', scale: 0.8, printBackground: true });
  } else {
    await sharp(await body.screenshot())
      .jpeg({ quality: 72, mozjpeg: true })
      .toFile(outputPath);
  }
  // The sample family stores this as ocrText, so that seeding runs no recognition.
  await writeFile(`${outputPath}.txt`, (await body.innerText()).replace(/\n+/g, '\n'));
}

async function drawSamples(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  for (const fileName of SAMPLE_IMAGE_NAMES) await drawSample(page, fileName);
  await drawSample(page, 'discharge-summary.pdf');
  await browser.close();
}

void drawSamples();
