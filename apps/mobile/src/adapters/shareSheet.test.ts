import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('percent-encodes the file name in the URL', async () => {
  await shareSheet.shareFile('/cache/Zoë #2.pdf', 'application/pdf');

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/Zo%C3%AB%20%232.pdf');
});

it('resolves on cancellation', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });

  await expect(shareSheet.shareFile('/cache/1.pdf', 'application/pdf')).resolves.toBeUndefined();
});
