import { PDFBool, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { createTestPhone } from '@hearthfile/test/createTestPhone';

import { copyAttachedPages } from './copyAttachedPages';
import { startJob } from './PdfJob';

/** One page with a filled text field near its bottom left corner. */
async function buildForm() {
  const pdf = await PDFDocument.create();
  const field = pdf.getForm().createTextField('firstName');
  field.setText('Maya');
  field.addToPage(pdf.addPage(), { x: 10, y: 10, width: 50, height: 20 });
  return { pdf, field };
}

async function copyAnnotations(pdf) {
  const job = await startJob(createTestPhone().services);
  const [page] = await copyAttachedPages(job, await pdf.save({ updateFieldAppearances: false }));
  return page.node.Annots();
}

it('draws a form value that the source leaves to the viewer', async () => {
  const { pdf, field } = await buildForm();
  field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
  pdf.catalog.AcroForm().set(PDFName.of('NeedAppearances'), PDFBool.True);

  const annotations = await copyAnnotations(pdf);

  expect(annotations.lookup(0, PDFDict).has(PDFName.of('AP'))).toBe(true);
});

it('does not redraw a form value whose characters the default font lacks', async () => {
  const { pdf, field } = await buildForm();
  field.setText('Глюкоза');
  const storedAppearance = pdf.context.stream('% stored appearance');
  field.acroField.getWidgets()[0].setNormalAppearance(pdf.context.register(storedAppearance));
  pdf.catalog.AcroForm().set(PDFName.of('NeedAppearances'), PDFBool.True);

  const annotations = await copyAnnotations(pdf);

  const appearance = annotations.lookup(0).lookup(PDFName.of('AP')).lookup(PDFName.of('N'));
  expect(appearance.getContentsString()).toBe('% stored appearance');
});

it('removes an annotation outside the crop box', async () => {
  const { pdf } = await buildForm();
  pdf.getPage(0).setCropBox(100, 100, 300, 300);

  const annotations = await copyAnnotations(pdf);

  expect(annotations.size()).toBe(0);
});
