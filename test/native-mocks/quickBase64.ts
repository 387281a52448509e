// The API of react-native-quick-base64, whose implementation is C++.

export function fromByteArray(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

export function toByteArray(base64: string): Uint8Array {
  return new Uint8Array(Buffer.from(base64, 'base64'));
}
