import { HasTabBarContext, Tab, TabBar } from '@hearthfile/ui';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactNode } from 'react';

import { useSettingsStore } from '../app/AppRuntime';
import { HomeScreen } from '../profiles/HomeScreen';
import { ScanScreen } from '../scan/ScanScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { PageStack } from './PageStack';
import { TAB_NAMES, type TabName, type TabParamList } from './routes';

const TABS = {
  HomeTab: { label: 'Home', icon: House, rootScreen: HomeScreen },
  ScanTab: { label: 'Scan', icon: ScanLine, rootScreen: ScanScreen },
  SettingsTab: { label: 'Settings', icon: Settings, rootScreen: SettingsScreen },
} satisfies Record<TabName, { label: string; icon: LucideIcon; rootScreen: ComponentType }>;

const Tabs = createBottomTabNavigator<TabParamList>();

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  function selectTab(routeKey: string, name: string): void {
    // On this event the selected tab's stack returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          {...TABS[name as TabName]}
          isSelected={index === state.index}
          badgeCount={0}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </TabBar>
  );
}

export function TabNavigator(): ReactNode {
  const settingsStore = useSettingsStore();
  return (
    <HasTabBarContext value={true}>
      <Tabs.Navigator
        initialRouteName={settingsStore.getState().lastTab}
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) => ({
          focus: () => settingsStore.setState({ lastTab: route.name }),
        })}
        tabBar={(props) => <AppTabBar {...props} />}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name}>
            {() => <PageStack rootScreen={TABS[name].rootScreen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}
