import { createGoogleDrive } from '@hearthfile/backup';
import { type CloudDrive, DeviceError } from '@hearthfile/device';

import { type GoogleDriveServer, startGoogleDriveServer } from './googleDriveServer';

interface GoogleDriveFixture {
  server: GoogleDriveServer;
  /** Returns a client of `server` that caches its token until it is discarded, as a phone does. */
  createDrive(): CloudDrive;
  signOut(): void;
}

export async function setUpGoogleDrive(): Promise<GoogleDriveFixture> {
  const server = await startGoogleDriveServer();
  let isSignedOut = false;

  function createDrive(): CloudDrive {
    let cachedToken: string | null = null;
    return createGoogleDrive({
      baseUrl: server.baseUrl,

      async getAccessToken() {
        if (isSignedOut) throw new DeviceError('unavailable', 'isSignedOut is true');
        cachedToken ??= server.state.validToken;
        return cachedToken;
      },

      async discardAccessToken(token) {
        if (token === cachedToken) cachedToken = null;
      },
    });
  }

  function signOut(): void {
    isSignedOut = true;
  }

  return { server, createDrive, signOut };
}
