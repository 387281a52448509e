import type { RecognizedLine, TextRecognizer } from '@hearthfile/device';
import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import { toFileUri } from '../paths';

/** ML Kit declares each frame optional. Text without one is still useful for search. */
const EMPTY_BOX = { left: 0, top: 0, width: 0, height: 0 };

function toRecognizedLine({ text, frame = EMPTY_BOX, elements }: TextLine): RecognizedLine {
  const words = elements.map((element) => ({ text: element.text, box: element.frame ?? frame }));
  return { text, box: frame, words };
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(imagePath) {
    const { blocks } = await TextRecognition.recognize(toFileUri(imagePath));
    return blocks.flatMap((block) => block.lines).map(toRecognizedLine);
  },
};
