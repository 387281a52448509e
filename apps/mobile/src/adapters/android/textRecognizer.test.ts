import TextRecognition from '@react-native-ml-kit/text-recognition';

import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const LINE_FRAME = { left: 10, top: 20, width: 300, height: 40 };
const WORD_FRAME = { left: 10, top: 20, width: 60, height: 40 };

it('flattens blocks into lines with word boxes', async () => {
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      {
        lines: [{ text: 'EXP', frame: LINE_FRAME, elements: [{ text: 'EXP', frame: WORD_FRAME }] }],
      },
      { lines: [{ text: 'DOB', frame: LINE_FRAME, elements: [] }] },
    ],
  });

  expect(await textRecognizer.recognizeText('/cache/1.jpg')).toEqual([
    { text: 'EXP', box: LINE_FRAME, words: [{ text: 'EXP', box: WORD_FRAME }] },
    { text: 'DOB', box: LINE_FRAME, words: [] },
  ]);
});

it('gives a word without a frame the box of its line', async () => {
  TextRecognition.recognize.mockResolvedValue({
    blocks: [{ lines: [{ text: 'EXP', frame: LINE_FRAME, elements: [{ text: 'EXP' }] }] }],
  });

  const [line] = await textRecognizer.recognizeText('/cache/1.jpg');

  expect(line.words).toEqual([{ text: 'EXP', box: LINE_FRAME }]);
});
