import type { DeviceErrorCode } from '@hearthfile/device';
import { encode } from '@msgpack/msgpack';

export const RPC_PATH = '/rpc';

export interface RpcCall {
  phoneName: string;
  serviceName: string;
  methodName: string;
  parameters: unknown[];
}

export interface RpcRequest extends RpcCall {
  requestId: number;
}

export interface RpcResponse {
  requestId: number;
  result?: unknown;
  /** `code` is set when the error was a DeviceError. */
  error?: { message: string; code?: DeviceErrorCode };
}

/** Omits undefined properties, which MessagePack would otherwise turn into null. */
export function encodeMessage(message: RpcRequest | RpcResponse): Uint8Array<ArrayBuffer> {
  return encode(message, { ignoreUndefined: true });
}
