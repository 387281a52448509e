import * as fs from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { htmlToPdfConverter } from './htmlToPdfConverter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);

const LAYOUT = { width: 612, height: 792, margins: { top: 1, right: 2, bottom: 3, left: 4 } };

beforeEach(() => {
  generatePDF.mockResolvedValue({ filePath: '/app/tmp/1.pdf', base64: '', numberOfPages: '0' });
  fs.readFile.mockResolvedValue('JVBERg==');
  fs.unlink.mockClear();
});

it('resolves the bytes of the generated file', async () => {
  const bytes = await htmlToPdfConverter.convertHtml('<p>Guide</p>', LAYOUT);

  expect(Buffer.from(bytes).toString()).toBe('%PDF');
});

it('passes the margins as padding', async () => {
  await htmlToPdfConverter.convertHtml('<p>Guide</p>', LAYOUT);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({
    paddingTop: 1,
    paddingRight: 2,
    paddingBottom: 3,
    paddingLeft: 4,
  });
});

it('deletes the generated file even when the read fails', async () => {
  fs.readFile.mockRejectedValue(new Error('I/O error'));

  await expect(htmlToPdfConverter.convertHtml('<p>Guide</p>', LAYOUT)).rejects.toThrow();

  expect(fs.unlink).toHaveBeenCalledWith('/app/tmp/1.pdf');
});
