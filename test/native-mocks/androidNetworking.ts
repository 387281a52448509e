// React Native's Networking, BlobModule and FileReaderModule on Android, implemented on Node's HTTP.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { DeviceEventEmitter } from 'react-native';

interface BlobData {
  blobId: string;
  offset: number;
  size: number;
}

/** The content of each blob that has not been released. */
export const blobsById = new Map<string, Buffer>();

function storeBlob(content: Buffer): BlobData {
  const blobId = randomUUID();
  blobsById.set(blobId, content);
  return { blobId, offset: 0, size: content.length };
}

export const blobModule = {
  addNetworkingHandler(): void {},

  release(blobId: string): void {
    blobsById.delete(blobId);
  },
};

export const fileReaderModule = {
  async readAsDataURL({ blobId }: BlobData): Promise<string> {
    const content = blobsById.get(blobId);
    if (!content) throw new Error(`blobId ${blobId} is not stored`);
    return `data:application/octet-stream;base64,${content.toString('base64')}`;
  },
};

/** Omits the `base64` body and response type, which React Native converts in JavaScript. */
export const networkingModule = {
  addListener(): void {},
  removeListeners(): void {},

  async sendRequest(
    method: string,
    url: string,
    requestId: number,
    headers: [string, string][],
    { uri }: { uri?: string },
    responseType: 'text' | 'blob',
  ): Promise<void> {
    const body = Buffer.from(uri?.split(',')[1] ?? '', 'base64');
    try {
      const clientRequest = request(url, { method, headers: Object.fromEntries(headers) }).end(
        body,
      );
      const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [
        requestId,
        response.statusCode,
        response.headers,
        url,
      ]);
      const content = await buffer(response);
      const data = responseType === 'blob' ? storeBlob(content) : content.toString();
      DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, data]);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
    } catch (error) {
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, String(error)]);
    }
  },
};
