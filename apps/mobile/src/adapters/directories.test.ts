jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('@hearthfile/test/native-mocks/reactNativeFs'),
);

function launchApp() {
  jest.resetModules();
  return {
    fs: jest.requireMock('@dr.pogodin/react-native-fs'),
    ...jest.requireActual('./directories'),
  };
}

function mockCacheEntries(fs, names) {
  fs.readDir.mockImplementation(async (directory) =>
    directory === fs.CachesDirectoryPath ? names.map((name) => ({ name, path: name })) : [],
  );
}

it('excludes the data directory from the OS backup', async () => {
  const { fs, getDirectories } = launchApp();

  await getDirectories();

  expect(fs.mkdir).toHaveBeenCalledWith('/app/Library/Hearthfile', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('deletes orphaned library output and no other cache entry', async () => {
  const { fs, getDirectories } = launchApp();
  mockCacheEntries(fs, ['rn_image_picker_lib_temp_1.heic', '2.JPEG', 'PDF_3.pdf', 'WebView']);

  await getDirectories();

  expect(fs.unlink.mock.calls.flat()).toEqual([
    'rn_image_picker_lib_temp_1.heic',
    '2.JPEG',
    'PDF_3.pdf',
  ]);
});

it('keeps library output that is written after launch', async () => {
  const { fs, getDirectories } = launchApp();
  await getDirectories();
  mockCacheEntries(fs, ['1.jpg']);

  await getDirectories();

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('resolves the directories when orphaned output cannot be deleted', async () => {
  const { fs, getDirectories } = launchApp();
  mockCacheEntries(fs, ['1.jpg']);
  fs.unlink.mockRejectedValue(new Error('File does not exist'));

  expect(await getDirectories()).toEqual({
    dataDirectory: '/app/Library/Hearthfile',
    cacheDirectory: '/app/Library/Caches/Hearthfile',
  });
});
