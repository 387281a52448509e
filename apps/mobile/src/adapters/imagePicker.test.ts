import * as fs from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { pickPhotos, takePhoto } from './imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('@hearthfile/test/native-mocks/quickBase64'),
);

it('moves a photo into the cache directory', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///app/tmp/1.jpg' }] });

  await takePhoto();

  expect(fs.moveFile).toHaveBeenLastCalledWith(
    '/app/tmp/1.jpg',
    '/app/Library/Caches/Hearthfile/1.jpg',
  );
});

it.each([
  ['6F9619FF-8B86-4011-B42D-00C04FC964FF.jpg', 'Photo.jpg'],
  ['rn_image_picker_lib_temp_6f9619ff-8b86-4011-b42d-00c04fc964ff.jpg', 'Photo.jpg'],
  ['Insurance card.png', 'Insurance card.png'],
])('maps fileName %s to %s', async (fileName, expectedFileName) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///app/tmp/1.jpg', fileName }] });

  expect(await pickPhotos(1)).toEqual([
    { path: '/app/Library/Caches/Hearthfile/1.jpg', fileName: expectedFileName },
  ]);
});

it('resolves no files on cancellation', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await takePhoto()).toEqual([]);
});

it.each([
  ['permission', 'permissionDenied'],
  ['camera_unavailable', 'unavailable'],
])('maps errorCode %s to %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(takePhoto()).rejects.toMatchObject({ code: expectedCode });
});

it('rejects any other errorCode with its errorMessage', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(takePhoto()).rejects.toThrow('Activity error');
});

describe('when the chooser ignores selectionLimit', () => {
  beforeEach(() => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///app/tmp/1.jpg' }, { uri: 'file:///app/tmp/2.jpg' }],
    });
  });

  it('resolves maxFileCount files', async () => {
    expect(await pickPhotos(1)).toHaveLength(1);
  });

  it('deletes the excess copies', async () => {
    fs.unlink.mockClear();

    await pickPhotos(1);

    expect(fs.unlink.mock.calls).toEqual([['/app/Library/Caches/Hearthfile/2.jpg']]);
  });
});
