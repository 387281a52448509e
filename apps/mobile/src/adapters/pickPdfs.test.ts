import * as fs from '@dr.pogodin/react-native-fs';
import { createNativeError } from '@hearthfile/test/native-mocks/createNativeError';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { pickPdfs } from './pickPdfs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'com.adobe.pdf' },
  pick: jest.fn(),
}));
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);
jest.mock('react-native-quick-crypto', () => ({ randomUUID: () => 'uuid' }));

const CACHE_PATH = '/app/Library/Caches/Hearthfile/uuid.pdf';

afterEach(() => {
  Platform.OS = 'ios';
});

it('moves the temporary copy into the cache directory on iOS', async () => {
  pick.mockResolvedValue([{ uri: 'file:///app/tmp/Inbox/My%20lease.pdf', name: 'My lease.pdf' }]);

  await pickPdfs(1);

  expect(fs.moveFile).toHaveBeenLastCalledWith('/app/tmp/Inbox/My lease.pdf', CACHE_PATH);
});

it('copies the content URI into the cache directory on Android', async () => {
  Platform.OS = 'android';
  pick.mockResolvedValue([{ uri: 'content://downloads/document/msf%3A31', name: 'Lease.pdf' }]);

  await pickPdfs(1);

  expect(fs.copyFile).toHaveBeenLastCalledWith('content://downloads/document/msf%3A31', CACHE_PATH);
});

it.each([
  ['Lease.pdf', 'Lease.pdf'],
  [null, 'Document.pdf'],
])('maps name %s to fileName %s', async (name, expectedFileName) => {
  pick.mockResolvedValue([{ uri: 'file:///app/tmp/Inbox/1.pdf', name }]);

  expect(await pickPdfs(1)).toEqual([{ path: CACHE_PATH, fileName: expectedFileName }]);
});

it('resolves no files on cancellation', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await pickPdfs(1)).toEqual([]);
});
