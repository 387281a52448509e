import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { DeviceServices } from '@hearthfile/device';
import { mapValues, pick } from 'es-toolkit';

/** The services behind background work, such as rendering a thumbnail, that no test waits for. */
const TRACKED_SERVICE_NAMES = ['fileSystem', 'imageResizer', 'pdfPageRenderer'] as const;

const unsettledCalls: Promise<unknown>[] = [];

function trackCalls(service: object): object {
  return new Proxy(service, {
    get:
      (target, methodName) =>
      (...parameters: unknown[]) => {
        const result: Promise<unknown> = Reflect.get(target, methodName)(...parameters);
        unsettledCalls.push(result);
        return result;
      },
  });
}

export function trackDeviceCalls(services: DeviceServices): DeviceServices {
  return {
    ...services,
    ...mapValues(pick(services, TRACKED_SERVICE_NAMES), trackCalls),
  } as DeviceServices;
}

/** Also waits for the calls that those calls lead to. */
export async function waitForDeviceCalls(): Promise<void> {
  while (unsettledCalls.length > 0) {
    await Promise.allSettled(unsettledCalls.splice(0));
    await waitForTimeout(0);
  }
}
