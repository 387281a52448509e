import { delay } from 'es-toolkit';
import { AppRegistry } from 'react-native';

const BACKGROUND_DURATION_MS = 30_000;

/**
 * Android stops JavaScript timers in the background unless a headless task is running.
 * MainActivity starts this one on pause, for the backup that starts on backgrounding.
 */
export function registerBackgroundTask(): void {
  AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => delay(BACKGROUND_DURATION_MS));
}
