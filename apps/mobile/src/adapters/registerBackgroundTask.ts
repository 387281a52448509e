import { noop } from 'es-toolkit';
import { AppRegistry } from 'react-native';

/**
 * Android stops JavaScript timers in the background unless a headless task is running.
 * BackgroundTaskService starts this one, and ends it with a native timeout.
 */
export function registerBackgroundTask(): void {
  AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => new Promise(noop));
}
