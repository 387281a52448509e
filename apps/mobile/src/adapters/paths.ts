const FILE_SCHEME = 'file://';

/** Encodes each segment, because encodeURI leaves the `#` and `?` of a file name as they are. */
export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
