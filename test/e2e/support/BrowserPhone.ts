import type { PhoneName, RemoteServices } from '@hearthfile/dev/server/createSimulator';
import type { PhoneControls } from '@hearthfile/dev/stand-ins/phoneControls';
import type { Locator, Page } from '@playwright/test';

import type { RpcInterceptor, TestServer } from './startTestServer';

/** For example, `cloudDrive.put`. */
type MethodPath = {
  [Name in keyof RemoteServices]: `${Name}.${keyof RemoteServices[Name] & string}`;
}[keyof RemoteServices];

/** One simulated phone, and what its user can do outside the app's own screens. */
export class BrowserPhone {
  constructor(
    private readonly page: Page,
    private readonly server: TestServer,
    private readonly phoneName: PhoneName,
  ) {}

  get controls(): PhoneControls {
    return this.server.simulator.phones[this.phoneName].controls;
  }

  get services(): RemoteServices {
    return this.server.simulator.phones[this.phoneName].services;
  }

  get rootDirectory(): string {
    return this.server.simulator.phones[this.phoneName].rootDirectory;
  }

  /** A cold start, which ends at the lock gate. */
  async launchApp(): Promise<void> {
    await this.page.goto(`/app/?phone=${this.phoneName}`);
    await this.page.locator('#root > *').first().waitFor();
  }

  async unlockApp(): Promise<void> {
    await this.page.getByRole('button', { name: 'Unlock' }).click();
  }

  async launchAndUnlockApp(): Promise<void> {
    await this.launchApp();
    await this.unlockApp();
  }

  async openSampleFamily(): Promise<void> {
    await this.services.simulator.installSampleFamily();
    await this.launchAndUnlockApp();
  }

  /** react-native-web derives AppState from the document's visibility. */
  async setAppState(appState: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      async (value) => {
        // While a new tab opens, the page is paused and runs no listeners. A timer waits that out.
        await new Promise((resolve) => setTimeout(resolve));
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Taps `button`, which opens the photo library or the PDF picker, and picks `paths` there. */
  async pickFiles(button: Locator, ...paths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(paths);
  }

  /** Keeps matching calls pending until the returned function is called. */
  holdCalls(methodPath: MethodPath, parameterPattern?: RegExp): () => void {
    let releaseCalls = (): void => {};
    const releasePromise = new Promise<void>((resolve) => {
      releaseCalls = resolve;
    });
    this.interceptCalls(methodPath, parameterPattern, () => releasePromise);
    return releaseCalls;
  }

  /** Rejects matching calls with `error` until the returned function is called. */
  failCalls(methodPath: MethodPath, error: Error, parameterPattern?: RegExp): () => void {
    return this.interceptCalls(methodPath, parameterPattern, () => Promise.reject(error));
  }

  /** `parameterPattern` is tested against the JSON of a call's first parameter. */
  private interceptCalls(
    methodPath: MethodPath,
    parameterPattern: RegExp | undefined,
    onCall: () => Promise<void>,
  ): () => void {
    const interceptor: RpcInterceptor = async ({ serviceName, methodName, parameters }) => {
      if (`${serviceName}.${methodName}` !== methodPath) return;
      if (parameterPattern && !parameterPattern.test(JSON.stringify(parameters[0]))) return;
      await onCall();
    };
    this.server.interceptors.add(interceptor);
    return () => this.server.interceptors.delete(interceptor);
  }
}
