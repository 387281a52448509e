// Installs React Native's own XMLHttpRequest and FileReader, over mocks of their native modules.
// Import this before axios, which detects XMLHttpRequest when it loads.

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('react-native/Libraries/Network/RCTNetworking.android'),
);
jest.mock(
  'react-native/Libraries/Network/NativeNetworkingAndroid',
  () => jest.requireActual('./androidNetworking').networkingModule,
);
jest.mock(
  'react-native/Libraries/Blob/NativeBlobModule',
  () => jest.requireActual('./androidNetworking').blobModule,
);
jest.mock(
  'react-native/Libraries/Blob/NativeFileReaderModule',
  () => jest.requireActual('./androidNetworking').fileReaderModule,
);

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
globalThis.FileReader = jest.requireActual('react-native/Libraries/Blob/FileReader').default;
