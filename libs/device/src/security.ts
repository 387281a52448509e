export interface Crypto {
  generateRandomBytes(byteCount: number): Promise<Uint8Array>;
  generateUuid(): Promise<string>;
  /** Returns lowercase hex. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Returns the HMAC-SHA-256 of each UTF-8 message as lowercase hex, in order. */
  computeHmacs(key: Uint8Array, messages: readonly string[]): Promise<string[]>;
  /** Returns 32 bytes of HKDF-SHA-256 with an empty salt and `purpose` as the info. */
  deriveKey(masterKey: Uint8Array, purpose: string): Promise<Uint8Array>;
  /** AES-256-GCM. Returns a random 96-bit nonce, the ciphertext and the 128-bit tag. */
  encryptBytes(key: Uint8Array, plaintext: Uint8Array, associatedData: string): Promise<Uint8Array>;
  /** Reverses `encryptBytes`. Rejects with `decryptionFailed`. */
  decryptBytes(key: Uint8Array, encrypted: Uint8Array, associatedData: string): Promise<Uint8Array>;
  encodeBase64(bytes: Uint8Array): Promise<string>;
  /** Hermes has TextEncoder but no TextDecoder. */
  decodeUtf8(bytes: Uint8Array): Promise<string>;
}

/** Holds the key of the local vault. That key never leaves this device. */
export interface DeviceKeyStore {
  /** Resolves null when the key is absent or permanently lost. Any other failed read rejects. */
  getDeviceKey(): Promise<Uint8Array | null>;
  saveDeviceKey(key: Uint8Array): Promise<void>;
}

export type LockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'unavailable';

export type AuthenticationResult = 'authenticated' | 'canceled';

export interface Authenticator {
  getLockMethod(): Promise<LockMethod>;
  /** Prompts for biometrics with passcode fallback. Rejects on any failure but a cancellation. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}
