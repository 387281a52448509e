import { StackActions } from '@react-navigation/native';

import { useSettingsStore } from '../app/AppRuntime';
import { type PageParamList, useAppNavigation } from './routes';

type PageOpener = <Name extends keyof PageParamList>(
  name: Name,
  params: PageParamList[Name],
) => void;

/** Closes the root screens, and opens a page in the current tab. */
export function useOpenPage(): PageOpener {
  const navigation = useAppNavigation();
  const settingsStore = useSettingsStore();
  return (name, params) => {
    const { lastTab } = settingsStore.getState();
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: lastTab,
        params: { screen: name, params, initial: false },
      }),
    );
  };
}
