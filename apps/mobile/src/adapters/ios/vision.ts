import type { BarcodeReader, RecognizedWord, TextRecognizer } from '@hearthfile/device';
import { NativeModules } from 'react-native';

interface VisionWord {
  text: string;
  /** In fractions of the image's size, from its bottom left corner. */
  box: { x: number; y: number; width: number; height: number };
}

interface VisionPage {
  width: number;
  height: number;
  lines: (VisionWord & { words: VisionWord[] })[];
}

/** Implemented in ios/HearthfileVision. */
interface VisionModule {
  recognizeText(imagePath: string): Promise<VisionPage>;
  readBarcodes(imagePath: string): Promise<string[]>;
}

const visionModule: VisionModule = NativeModules.VisionModule;

function toRecognizedWord({ text, box }: VisionWord, page: VisionPage): RecognizedWord {
  return {
    text,
    box: {
      left: Math.round(box.x * page.width),
      top: Math.round((1 - box.y - box.height) * page.height),
      width: Math.round(box.width * page.width),
      height: Math.round(box.height * page.height),
    },
  };
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(imagePath) {
    const page = await visionModule.recognizeText(imagePath);
    return page.lines.map((line) => ({
      ...toRecognizedWord(line, page),
      words: line.words.map((word) => toRecognizedWord(word, page)),
    }));
  },
};

export const barcodeReader: BarcodeReader = {
  readBarcodes: (imagePath) => visionModule.readBarcodes(imagePath),
};
