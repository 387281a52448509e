import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createPhoneControls, type PhoneControls } from '@hearthfile/dev/stand-ins/phoneControls';
import { createPhoneServices, type PhoneServices } from '@hearthfile/dev/stand-ins/phoneServices';
import type { DeviceServices } from '@hearthfile/device';

import { createFakeAuthenticator, type FakeAuthenticator } from './fakes/authenticator';
import { createFakeFilePicker, type FakeFilePicker } from './fakes/filePicker';
import {
  createFakeHtmlToPdfConverter,
  type FakeHtmlToPdfConverter,
} from './fakes/htmlToPdfConverter';
import { createFakeScheduler, type FakeScheduler } from './fakes/scheduler';

interface Fakes {
  authenticator: FakeAuthenticator;
  filePicker: FakeFilePicker;
  htmlToPdfConverter: FakeHtmlToPdfConverter;
  notificationScheduler: FakeScheduler;
}

export interface TestPhone
  extends Fakes, Pick<PhoneServices, 'printer' | 'shareSheet' | 'systemSettings'> {
  services: DeviceServices;
  controls: PhoneControls;
  rootDirectory: string;
  driveDirectory: string;
}

export interface TestPhoneOptions extends Partial<PhoneControls> {
  /** Shares that phone's cloud provider, drive, synced keychain and password manager. */
  sameAccountAs?: TestPhone;
}

const cleanupCallbacks: (() => Promise<void>)[] = [];

// Not `afterEach`: that hook could run before Testing Library has unmounted the app.
afterAll(async () => {
  for (const cleanUp of cleanupCallbacks) await cleanUp();
  // libsql frees connections in finalizers. Left until exit, they exceed Jest's 500 ms for a worker.
  globalThis.gc?.();
});

/** A fresh install over the dev stand-ins, in a temporary directory. */
export function createTestPhone({ sameAccountAs, ...overrides }: TestPhoneOptions = {}): TestPhone {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hearthfile-test-'));
  const rootDirectory = join(temporaryDirectory, 'phone');
  const driveDirectory = sameAccountAs?.driveDirectory ?? join(temporaryDirectory, 'drive');
  const cloudProvider = sameAccountAs?.controls.cloudProvider ?? 'iCloudDrive';
  const controls = createPhoneControls({ cloudProvider, ...overrides });
  const standIns = createPhoneServices(rootDirectory, driveDirectory, controls);

  cleanupCallbacks.push(async () => {
    await standIns.sqlDatabase.close();
    rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  const fakes: Fakes = {
    authenticator: createFakeAuthenticator(controls),
    filePicker: createFakeFilePicker(standIns, controls),
    htmlToPdfConverter: createFakeHtmlToPdfConverter(),
    notificationScheduler: createFakeScheduler(controls),
  };
  const services = { ...standIns, ...fakes };
  return { ...services, services, controls, rootDirectory, driveDirectory };
}
