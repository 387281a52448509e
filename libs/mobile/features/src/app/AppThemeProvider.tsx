import { ThemeContext, themes, useNativeViews } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useSetting } from './AppRuntime';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { SystemAppearance } = useNativeViews();
  const [preference] = useSetting('colorScheme');
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {SystemAppearance && <SystemAppearance preference={preference} />}
      {children}
    </ThemeContext>
  );
}
