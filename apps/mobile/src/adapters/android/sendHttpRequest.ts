import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

/** `close` frees the native memory. React Native's type declarations omit it. */
interface NativeBlob extends Blob {
  close(): void;
}

function encodeDataUrl(buffer: ArrayBuffer): string {
  return `data:application/octet-stream;base64,${fromByteArray(new Uint8Array(buffer))}`;
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function readAndCloseBlob(blob: NativeBlob): Promise<ArrayBufferLike> {
  const dataUrl = await readAsDataUrl(blob).finally(() => blob.close());
  return toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1)).buffer;
}

/**
 * An axios adapter. React Native converts an ArrayBuffer to and from base64 in JavaScript, so this
 * sends a data URL and receives a Blob, which leaves every conversion to native code.
 */
export async function sendHttpRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const sendXhr = axios.getAdapter('xhr');
  const data =
    config.data instanceof ArrayBuffer ? { uri: encodeDataUrl(config.data) } : config.data;
  if (config.responseType !== 'arraybuffer') return sendXhr({ ...config, data });

  const response = await sendXhr({ ...config, data, responseType: 'blob' });
  return { ...response, config, data: await readAndCloseBlob(response.data) };
}
