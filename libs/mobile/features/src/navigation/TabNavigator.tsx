import { HasTabBarContext, Tab, TabBar } from '@hearthfile/ui';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactNode } from 'react';

import { useSettingsStore } from '../app/AppRuntime';
import { HomeScreen } from '../profiles/HomeScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { useNotificationTaps } from '../reminders/useNotificationTaps';
import { useDueReminders } from '../reminders/useReminders';
import { ScanScreen } from '../scan/ScanScreen';
import { SearchScreen } from '../search/SearchScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { PageStack } from './PageStack';
import { TAB_NAMES, type TabName, type TabParamList } from './routes';

const TABS = {
  HomeTab: { label: 'Home', icon: House, rootScreen: HomeScreen },
  SearchTab: { label: 'Search', icon: Search, rootScreen: SearchScreen },
  ScanTab: { label: 'Scan', icon: ScanLine, rootScreen: ScanScreen },
  RemindersTab: { label: 'Reminders', icon: Bell, rootScreen: RemindersScreen },
  SettingsTab: { label: 'Settings', icon: Settings, rootScreen: SettingsScreen },
} satisfies Record<TabName, { label: string; icon: LucideIcon; rootScreen: ComponentType }>;

const Tabs = createBottomTabNavigator<TabParamList>();

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const dueCount = useDueReminders().length;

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
          badgeCount={name === 'RemindersTab' ? dueCount : 0}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </TabBar>
  );
}

export function TabNavigator(): ReactNode {
  const settingsStore = useSettingsStore();
  useNotificationTaps();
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
