import type { HtmlToPdfConverter } from '@hearthfile/device';
import { generatePDF } from 'react-native-html-to-pdf';

import { fileSystem } from './fileSystem';

export const htmlToPdfConverter: HtmlToPdfConverter = {
  async convertHtml(html, { width, height, margins }) {
    const { filePath } = await generatePDF({
      html,
      width,
      height,
      paddingTop: margins.top,
      paddingRight: margins.right,
      paddingBottom: margins.bottom,
      paddingLeft: margins.left,
      // The default on iOS is off-white.
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    try {
      return await fileSystem.readFile(filePath);
    } finally {
      await fileSystem.deletePath(filePath);
    }
  },
};
