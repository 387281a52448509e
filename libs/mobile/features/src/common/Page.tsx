import {
  IconButton,
  NavigationBar,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  useTheme,
} from '@hearthfile/ui';
import { HeaderBackContext } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useCallback, useContext, useLayoutEffect } from 'react';

import { useLockState } from '../app/AppRuntime';
import { useAppNavigation } from '../navigation/routes';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

interface PageProps {
  /** The label of the back button on the next page. */
  name: string;
  /** Buttons before the lock button. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with the back button and the lock button. */
export function Page({ name, actions, footer, children }: PageProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const previousScreen = useContext(HeaderBackContext);
  const lockVault = useLockState((state) => state.lockVault);
  useLayoutEffect(() => navigation.setOptions({ title: name }), [name, navigation]);
  // For a root screen, the previous screen is the whole tab navigator.
  useFocusEffect(
    useCallback(
      () => navigation.getParent()?.getParent()?.setOptions({ title: name }),
      [name, navigation],
    ),
  );

  const header = (
    <NavigationBar
      backAction={
        previousScreen && { label: previousScreen.title ?? '', onPress: navigation.goBack }
      }
    >
      {actions}
      <IconButton label="Lock" icon={Lock} color={colors.security} onPress={lockVault} />
    </NavigationBar>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

/** A page whose query is loading, has failed, or found that its item was deleted. */
export function FallbackPage({
  query,
  tabTitle,
}: QueryFallbackProps & { tabTitle?: string }): ReactNode {
  return (
    <Page name={tabTitle ?? ''}>
      <ScreenScrollView>
        {tabTitle ? <ScreenTitle variant="display" title={tabTitle} /> : null}
        <QueryFallback query={query} />
      </ScreenScrollView>
    </Page>
  );
}
