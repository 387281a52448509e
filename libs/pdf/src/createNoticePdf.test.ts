import { createTestPhone } from '@hearthfile/test/createTestPhone';

import { createNoticePdf } from './createNoticePdf';

it('prints the title, the code and the paragraphs in that order', async () => {
  const phone = createTestPhone();

  await createNoticePdf(phone.services, {
    title: 'Recovery code',
    code: 'ABCD-1234',
    paragraphs: ['Keep this page.'],
  });

  expect(phone.htmlToPdfConverter.conversions[0].html).toMatch(
    /Recovery code.*ABCD-1234.*Keep this page\./s,
  );
});
