import type { DeviceServices } from '@hearthfile/device';

type FaultMode =
  /** One call fails. */
  | 'single'
  /** Every later call fails too, so no error handler has an effect. */
  | 'kill'
  /** One drive or file call takes effect and then fails, as after a timeout. */
  | 'lostResponse';

type AsyncMethods = Record<string, (...parameters: unknown[]) => Promise<unknown>>;

interface InjectedFault {
  wasTriggered(): boolean;
  removeFault(): void;
}

/** Makes the drive call, file call or SQL `COMMIT` with the zero-based `callIndex` reject. */
export function injectFault(
  services: DeviceServices,
  callIndex: number,
  mode: FaultMode,
): InjectedFault {
  let callCount = 0;
  const restoreCallbacks: (() => void)[] = [];

  function throwIfFaulty(): void {
    const currentIndex = callCount++;
    if (mode === 'kill' ? currentIndex >= callIndex : currentIndex === callIndex) {
      throw new Error(`injected fault at callIndex ${currentIndex}`);
    }
  }

  for (const service of [services.cloudDrive, services.fileSystem] as unknown as AsyncMethods[]) {
    for (const [methodName, method] of Object.entries(service)) {
      service[methodName] = async (...parameters) => {
        if (mode === 'lostResponse') return method(...parameters).finally(throwIfFaulty);
        throwIfFaulty();
        return method(...parameters);
      };
      restoreCallbacks.push(() => (service[methodName] = method));
    }
  }

  const { execute } = services.sqlDatabase;
  services.sqlDatabase.execute = async (statement) => {
    if (statement.sql === 'COMMIT') throwIfFaulty();
    return execute(statement);
  };
  restoreCallbacks.push(() => (services.sqlDatabase.execute = execute));

  return {
    wasTriggered: () => callCount > callIndex,
    removeFault: () => restoreCallbacks.forEach((restore) => restore()),
  };
}
