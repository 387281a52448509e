import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';

import { barcodeReader } from './barcodeReader';

jest.mock('@react-native-ml-kit/barcode-scanning', () => ({
  BarcodeFormat: { PDF417: 2048 },
  scan: jest.fn(),
}));

it('resolves only PDF417 payloads', async () => {
  BarcodeScanning.scan.mockResolvedValue([
    { format: 1, value: '0123456789' },
    { format: 2048, value: '@\n\u001e\rANSI 636000' },
  ]);

  expect(await barcodeReader.readBarcodes('/cache/1.jpg')).toEqual(['@\n\u001e\rANSI 636000']);
});

it('omits a barcode whose value is null', async () => {
  BarcodeScanning.scan.mockResolvedValue([{ format: 2048, value: null }]);

  expect(await barcodeReader.readBarcodes('/cache/1.jpg')).toEqual([]);
});
