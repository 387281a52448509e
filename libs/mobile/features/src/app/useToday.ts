import { getToday, type IsoDate } from '@hearthfile/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Renders again when the app returns to the foreground on a later day. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
