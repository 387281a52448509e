/** Builds the error with which React Native rejects the promise of a native method. */
export function createNativeError(code: string | number, message = ''): Error {
  return Object.assign(new Error(message), { code });
}
