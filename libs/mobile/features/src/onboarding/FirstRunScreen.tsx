import { AppMark, Card, createStyles, Screen, ScreenScrollView, ScreenTitle } from '@hearthfile/ui';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSetting } from '../app/AppRuntime';
import { FirstRunActions } from '../backup/FirstRunActions';
import { RestoreOfferRow } from '../backup/RestoreOfferRow';
import { useBackupStatus, useDriveName } from '../backup/useBackup';
import { FeatureRow } from '../common/FeatureRow';
import { useLockMethod } from '../lock/useLockMethod';

export function FirstRunScreen(): ReactNode {
  const styles = useStyles();
  const lockMethod = useLockMethod();
  const driveName = useDriveName();
  const restoreOffer = useBackupStatus((status) => status.restoreOffer);
  const [, setIsFirstRunComplete] = useSetting('isFirstRunComplete');
  return (
    <Screen footer={<FirstRunActions onStart={() => setIsFirstRunComplete(true)} />}>
      <ScreenScrollView>
        <View style={styles.heading}>
          <AppMark size={64} />
          <ScreenTitle variant="display" title="Your family’s records, in one private place" />
        </View>
        <FeatureRow
          icon={ScanLine}
          palette="indigo"
          title="Scan it once"
          description="Photograph a card or add a PDF. Hearthfile fills in the details."
        />
        <FeatureRow
          icon={Lock}
          palette="security"
          title="Stays on this phone"
          description={`${lockMethod.status}. No account, no ads, no servers of ours.`}
        />
        <FeatureRow
          icon={CloudCheck}
          palette="accent"
          title="Backed up for you"
          description={`Encrypted here, then saved to your own ${driveName}.`}
        />
        {restoreOffer && (
          <Card>
            <RestoreOfferRow offer={restoreOffer} />
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: 20, paddingTop: spacing.xxl },
}));
