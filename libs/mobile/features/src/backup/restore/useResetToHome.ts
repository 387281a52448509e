import { useShowToast } from '@hearthfile/ui';

import { useSettingsStore } from '../../app/AppRuntime';
import { useAppNavigation } from '../../navigation/routes';

/** Shows Home with a toast. Every other screen is closed: its item may no longer exist. */
export function useResetToHome(): (message: string) => void {
  const navigation = useAppNavigation();
  const settingsStore = useSettingsStore();
  const showToast = useShowToast();
  return (message) => {
    const { isFirstRunComplete: hasTabs } = settingsStore.getState();
    // Completing the first run replaces the navigator's screens by itself.
    settingsStore.setState({ isFirstRunComplete: true, lastTab: 'HomeTab' });
    if (hasTabs) navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ message });
  };
}
