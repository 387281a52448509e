import type { Settings } from '@hearthfile/domain';
import {
  Card,
  Icon,
  type Option,
  Row,
  ScreenScrollView,
  ScreenTitle,
  Section,
  SegmentedControl,
  useTheme,
} from '@hearthfile/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useSetting } from '../app/AppRuntime';
import { CorruptionBanner } from '../app/CorruptionBanner';
import { BackupSettings } from '../backup/BackupSettings';
import { Page } from '../common/Page';
import { useLockMethod } from '../lock/useLockMethod';
import { useAppNavigation } from '../navigation/routes';
import { AutoLockRow } from './AutoLockRow';

const COLOR_SCHEME_OPTIONS: Option<Settings['colorScheme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const lockMethod = useLockMethod();
  const [hiddenCategories] = useSetting('hiddenCategories');
  const [colorScheme, setColorScheme] = useSetting('colorScheme');

  return (
    <Page name="Settings">
      <ScreenScrollView>
        <ScreenTitle variant="display" title="Settings" />
        <CorruptionBanner />
        <BackupSettings />
        <Section title="Security">
          <Card>
            <Row
              leading={<Icon icon={lockMethod.icon} color={colors.security} />}
              title={lockMethod.status}
            />
            <AutoLockRow />
          </Card>
        </Section>
        <Section title="Records">
          <Card>
            <Row
              icon={EyeOff}
              title="Hidden sections"
              value={hiddenCategories.length > 0 ? String(hiddenCategories.length) : 'None'}
              onPress={() => navigation.navigate('HiddenSections')}
            />
            <Row
              icon={ShieldCheck}
              title="How your data is protected"
              onPress={() => navigation.navigate('DataProtection')}
            />
          </Card>
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={COLOR_SCHEME_OPTIONS}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </Section>
      </ScreenScrollView>
    </Page>
  );
}
