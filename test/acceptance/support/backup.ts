import type { CloudDrive, DeviceServices } from '@hearthfile/device';
import { noop } from 'es-toolkit';

import { createFamilyPhone, createPoint } from '../../backup';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../../createTestPhone';
import { pressButton, pressButtons, selectTab } from './actions';
import { launchApp, openApp } from './app';

export const POINT_ROW_NAME = '1 profile · 1 document';
export const GOOGLE_ACCOUNT = { cloudProvider: 'googleDrive', hasDriveConsent: true } as const;

type BackedUpPhone = Awaited<ReturnType<typeof createFamilyPhone>> & { pointId: string };

export async function createBackedUpPhone(options?: TestPhoneOptions): Promise<BackedUpPhone> {
  const phone = await createFamilyPhone(options);
  return { ...phone, pointId: await createPoint(phone) };
}

export async function openSettings(phone: TestPhone): Promise<void> {
  await openApp(phone);
  await selectTab('Settings');
}

/** Ends on the confirmation sheet of the offered point. */
export async function selectPointOnNewPhone(
  oldPhone: TestPhone,
  serviceOverrides: Partial<DeviceServices> = {},
): Promise<TestPhone> {
  const newPhone = createTestPhone({ sameAccountAs: oldPhone });
  Object.assign(newPhone.services, serviceOverrides);
  await launchApp(newPhone);
  await pressButtons('Unlock', 'Restore your vault', POINT_ROW_NAME);
  return newPhone;
}

export async function startRestoreOnNewPhone(
  oldPhone: TestPhone,
  serviceOverrides?: Partial<DeviceServices>,
): Promise<TestPhone> {
  const newPhone = await selectPointOnNewPhone(oldPhone, serviceOverrides);
  await pressButton('Restore everything');
  return newPhone;
}

/** Keeps the calls of `methodName` pending until the returned function is called. */
export function holdDriveCalls(
  { services: { cloudDrive } }: TestPhone,
  methodName: keyof CloudDrive,
): () => void {
  const method = cloudDrive[methodName];
  let releaseCalls = noop;
  const releasePromise = new Promise<void>((resolve) => (releaseCalls = resolve));
  cloudDrive[methodName] = (...parameters: unknown[]) =>
    releasePromise.then(() => Reflect.apply(method, cloudDrive, parameters));
  return releaseCalls;
}
