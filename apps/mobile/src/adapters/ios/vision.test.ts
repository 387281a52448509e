import { NativeModules } from 'react-native';

import { textRecognizer } from './vision';

jest.mock('react-native', () => ({
  NativeModules: { VisionModule: { recognizeText: jest.fn() } },
}));

it('converts normalized bottom-left boxes to top-left pixels', async () => {
  const word = { text: 'EXP', box: { x: 0.1, y: 0.7, width: 0.1, height: 0.1 } };
  const line = { text: 'EXP', box: { x: 0.1, y: 0.6, width: 0.5, height: 0.2 }, words: [word] };
  NativeModules.VisionModule.recognizeText.mockResolvedValue({
    width: 2000,
    height: 1000,
    lines: [line],
  });

  expect(await textRecognizer.recognizeText('/cache/1.jpg')).toEqual([
    {
      text: 'EXP',
      box: { left: 200, top: 200, width: 1000, height: 200 },
      words: [{ text: 'EXP', box: { left: 200, top: 200, width: 200, height: 100 } }],
    },
  ]);
});
