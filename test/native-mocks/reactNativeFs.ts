// The API of @dr.pogodin/react-native-fs, with the directory layout of iOS.

export const CachesDirectoryPath = '/app/Library/Caches';
export const DocumentDirectoryPath = '/app/Documents';
export const LibraryDirectoryPath = '/app/Library';
export const TemporaryDirectoryPath = '/app/tmp/';

export const copyFile = jest.fn();
export const exists = jest.fn();
export const mkdir = jest.fn();
export const moveFile = jest.fn();
export const readDir = jest.fn(async () => []);
export const readFile = jest.fn();
export const stat = jest.fn();
export const unlink = jest.fn();
export const writeFile = jest.fn();
