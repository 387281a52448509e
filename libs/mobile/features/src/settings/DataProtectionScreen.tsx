import { ScreenScrollView, ScreenTitle } from '@hearthfile/ui';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { FeatureRow } from '../common/FeatureRow';
import { Page } from '../common/Page';

export function DataProtectionScreen(): ReactNode {
  return (
    <Page name="Your data">
      <ScreenScrollView>
        <ScreenTitle title="How your data is protected" />
        <FeatureRow
          icon={Lock}
          palette="security"
          title="Encrypted on this phone"
          description="Records and documents are encrypted with a key that never leaves it. Anyone who can unlock this phone can open your vault."
        />
        <FeatureRow
          icon={ScanLine}
          palette="indigo"
          title="Read on this phone"
          description="Scans are read right here. No photo or text is sent anywhere to be read."
        />
        <FeatureRow
          icon={CloudCheck}
          palette="accent"
          title="Backups only you can open"
          description="Each backup is encrypted before it goes to your own cloud drive. The drive never gets the key."
        />
        <FeatureRow
          icon={EyeOff}
          palette="blue"
          title="No account, ads or tracking"
          description="We run no servers, so we can’t see your records. We can’t recover them either, so keep your recovery code somewhere safe."
        />
        <FeatureRow
          icon={Share}
          palette="orange"
          title="You choose what’s shared"
          description="A PDF or photo that you share or print is no longer encrypted. Send it only to people you trust."
        />
      </ScreenScrollView>
    </Page>
  );
}
