import { DeviceError, isDeviceError } from '@hearthfile/device';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { delay, randomInt } from 'es-toolkit';
import pLimit from 'p-limit';

import { parseErrorResponse } from './parseErrorResponse';

const DEFAULT_BASE_URL = 'https://www.googleapis.com';
const TIMEOUT_MS = 30_000;
/** The native timeout and `Date` use different clocks. */
const CLOCK_TOLERANCE_MS = 500;
const BACKOFF_DELAYS_MS = [1_000, 2_000, 4_000];
const MAX_JITTER_MS = 1_000;

export interface GoogleDriveOptions {
  /** Rejects with `unavailable` when the user is signed out. */
  getAccessToken(): Promise<string>;
  /** Removes a rejected token from the cache that `getAccessToken` reads. */
  discardAccessToken(token: string): Promise<void>;
  baseUrl?: string;
  /** Replaces the default transport of axios. */
  adapter?: AxiosAdapter;
}

interface DriveRequest extends Pick<AxiosRequestConfig, 'params' | 'responseType'> {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  /** Not a typed array: axios would send the whole buffer under the view. */
  data?: ArrayBuffer;
}

/** Rejects with a DeviceError unless the response has one of `expectedStatuses`. */
export type RequestSender = (
  request: DriveRequest,
  expectedStatuses?: readonly number[],
) => Promise<AxiosResponse>;

export function createRequestSender(options: GoogleDriveOptions): RequestSender {
  const httpClient = axios.create({
    adapter: options.adapter,
    baseURL: options.baseUrl ?? DEFAULT_BASE_URL,
    // XMLHttpRequest enforces this natively. JavaScript timers stop in the background on Android.
    timeout: TIMEOUT_MS,
    validateStatus: null,
    withCredentials: false,
    proxy: false,
  });
  // Google Sign-In rejects a token call that is still pending when the next one starts.
  const runTokenCall = pLimit(1);

  async function sendOnce(request: DriveRequest, token: string): Promise<AxiosResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const startedAt = new Date();
    try {
      return await httpClient.request({ ...request, headers });
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      // React Native on Android reports a timeout as a network error, so the duration decides.
      const elapsedMs = new Date().getTime() - startedAt.getTime();
      // `error` is not passed as the cause, because its config holds the token.
      throw new DeviceError(
        elapsedMs >= TIMEOUT_MS - CLOCK_TOLERANCE_MS ? 'timeout' : 'unavailable',
        `${request.method} ${request.url} failed with code ${error.code} after ${elapsedMs} ms`,
      );
    }
  }

  async function sendWithToken(request: DriveRequest): Promise<AxiosResponse> {
    const token = await runTokenCall(() => options.getAccessToken());
    const response = await sendWithReconnect(request, token);
    if (response.status !== 401) return response;

    await runTokenCall(() => options.discardAccessToken(token));
    return sendWithReconnect(request, await runTokenCall(() => options.getAccessToken()));
  }

  /** One retry with no delay survives a change of network, and still fails fast when offline. */
  async function sendWithReconnect(request: DriveRequest, token: string): Promise<AxiosResponse> {
    try {
      return await sendOnce(request, token);
    } catch (error) {
      if (!isDeviceError(error, 'unavailable')) throw error;
      return sendOnce(request, token);
    }
  }

  return async function sendRequest(request, expectedStatuses = [200]) {
    for (let retryCount = 0; ; retryCount++) {
      const response = await sendWithToken(request);
      if (expectedStatuses.includes(response.status)) return response;

      const { code, reason, isRetryable } = parseErrorResponse(response);
      const delayMs = BACKOFF_DELAYS_MS[retryCount];
      if (!isRetryable || delayMs === undefined) {
        throw new DeviceError(
          code,
          `${request.method} ${request.url} failed with status ${response.status}, reason ${reason}`,
        );
      }
      await delay(delayMs + randomInt(MAX_JITTER_MS));
    }
  };
}
