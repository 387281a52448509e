import { createCrypto } from '@hearthfile/device';
import { fromByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

export const quickCrypto = createCrypto(QuickCrypto, {
  encodeBase64: fromByteArray,
  decodeUtf8: (bytes) => QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), 'utf8'),
});
