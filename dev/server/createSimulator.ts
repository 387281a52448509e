import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { DeviceError, type HtmlToPdfConverter } from '@hearthfile/device';
import { mapValues } from 'es-toolkit';

import type { RpcCall } from '../rpc/protocol';
import { getSamplePath } from '../samples/getSamplePath';
import { seedSampleFamily } from '../samples/seedSampleFamily';
import { createHtmlToPdfConverter } from '../stand-ins/htmlToPdfConverter';
import { createPhoneControls, type PhoneControls } from '../stand-ins/phoneControls';
import { createPhoneServices, type PhoneServices } from '../stand-ins/phoneServices';
import { readFileContent } from '../stand-ins/readFileContent';
import type { FileContent } from '../stand-ins/writePickedFile';

export type PhoneName = 'first' | 'second';

/** What the controls page and the browser's file picker need beyond the device interfaces. */
interface SimulatorService {
  listMethodNames(): Promise<Record<string, string[]>>;
  getControls(): Promise<PhoneControls>;
  updateControls(changes: Partial<PhoneControls>): Promise<void>;
  capturePhoto(): Promise<FileContent>;
  erasePhone(): Promise<void>;
  /** Erases both phones and their cloud account. */
  eraseAllData(): Promise<void>;
  /** Erases all data first. */
  installSampleFamily(): Promise<void>;
}

export interface RemoteServices extends PhoneServices {
  htmlToPdfConverter: HtmlToPdfConverter;
  simulator: SimulatorService;
}

export interface SimulatedPhone {
  controls: PhoneControls;
  services: RemoteServices;
  rootDirectory: string;
  driveDirectory: string;
}

export interface Simulator {
  phones: Record<PhoneName, SimulatedPhone>;
  hasData(): boolean;
  handleCall(call: RpcCall): Promise<unknown>;
  close(): Promise<void>;
}

/** Rejects inherited names, such as `constructor`, as well as unknown ones. */
function getOwnProperty<Value>(object: object, name: string): Value {
  if (!Object.hasOwn(object, name)) {
    throw new RangeError(`name ${name} is not one of ${Object.keys(object).join(', ')}`);
  }
  return Reflect.get(object, name);
}

/** Two phones on one cloud account, stored below `dataDirectory`. */
export function createSimulator(dataDirectory: string): Simulator {
  const simulatorDirectory = join(dataDirectory, 'hearthfile-simulator');
  const driveDirectory = join(simulatorDirectory, 'drive');
  const { convertHtml, close: closeConverter } = createHtmlToPdfConverter();
  const phones = {
    first: createPhone('first', createPhoneControls()),
    second: createPhone('second', createPhoneControls()),
  };

  function createPhone(phoneName: PhoneName, controls: PhoneControls): SimulatedPhone {
    const rootDirectory = join(simulatorDirectory, `${phoneName}-phone`);
    const services: RemoteServices = {
      ...createPhoneServices(rootDirectory, driveDirectory, controls),
      htmlToPdfConverter: { convertHtml },
      simulator: {
        listMethodNames: async () => mapValues(services, (service) => Object.keys(service)),
        getControls: async () => controls,
        async updateControls(changes) {
          Object.assign(controls, changes);
        },
        async capturePhoto() {
          if (controls.isCameraDenied)
            throw new DeviceError('permissionDenied', 'isCameraDenied is true');
          return readFileContent(getSamplePath(controls.cameraSample));
        },
        erasePhone: () => erasePhone(phoneName),
        eraseAllData,
        async installSampleFamily() {
          await eraseAllData();
          await seedSampleFamily(phones[phoneName].services);
        },
      },
    };
    return { controls, services, rootDirectory, driveDirectory };
  }

  async function erasePhone(phoneName: PhoneName): Promise<void> {
    const { controls, services, rootDirectory } = phones[phoneName];
    await services.sqlDatabase.close();
    await rm(rootDirectory, { recursive: true, force: true });
    phones[phoneName] = createPhone(phoneName, controls);
  }

  async function eraseAllData(): Promise<void> {
    await erasePhone('first');
    await erasePhone('second');
    await rm(simulatorDirectory, { recursive: true, force: true });
  }

  return {
    phones,

    hasData: () => existsSync(simulatorDirectory),

    async handleCall({ phoneName, serviceName, methodName, parameters }) {
      const { services } = getOwnProperty<SimulatedPhone>(phones, phoneName);
      const service = getOwnProperty<object>(services, serviceName);
      return getOwnProperty<(...values: unknown[]) => unknown>(service, methodName)(...parameters);
    },

    async close() {
      await phones.first.services.sqlDatabase.close();
      await phones.second.services.sqlDatabase.close();
      await closeConverter();
    },
  };
}
