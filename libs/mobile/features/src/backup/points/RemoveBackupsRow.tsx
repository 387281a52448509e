import { getBackupPhase } from '@hearthfile/backup';
import { formatCount, joinDetails } from '@hearthfile/domain';
import { Banner, Button, Card, createStyles, Row, Sheet, useShowToast } from '@hearthfile/ui';
import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToday } from '../../app/useToday';
import { useVaultQuery } from '../../app/vaultQueries';
import { formatBackupDay, formatVaultCounts } from '../describeBackup';
import { ChangedCodeBanner } from '../key/ChangedCodeBanner';
import { useBackup, useBackupStatus, useDriveName } from '../useBackup';
import type { PhoneBackups } from './groupRestorePoints';

export function RemoveBackupsRow({ phone }: { phone: PhoneBackups }): ReactNode {
  const backup = useBackup();
  const driveName = useDriveName();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () => backup.removeOtherBackups(phone.installationId),
    onMutate: () => setIsConfirming(false),
    onSuccess: () => showToast({ message: 'Backups removed' }),
    onError: () =>
      showToast({ message: 'Couldn’t remove all of them. Please try again.', isError: true }),
  });

  const title = `Remove ${phone.label.toLowerCase()}’s backups`;
  return (
    <>
      <Row
        icon={Trash}
        title={removal.isPending ? 'Removing backups…' : title}
        titleColor="danger"
        hasChevron={false}
        isDisabled={removal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={`${title}?`}
          message={`This frees space in your ${driveName}, and can’t be undone. Check that this phone has everything you want to keep.`}
          onClose={() => setIsConfirming(false)}
        >
          <PhoneComparison phone={phone} />
          <Button
            variant="danger"
            label={`Remove ${formatCount(phone.points.length, 'backup')}`}
            onPress={() => removal.mutate()}
          />
          <Button variant="plain" label="Cancel" onPress={() => setIsConfirming(false)} />
        </Sheet>
      )}
    </>
  );
}

function PhoneComparison({ phone }: { phone: PhoneBackups }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  // Not `lastBackupAt`: right after a restore, the newest point holds the replaced vault.
  const isBackedUp = useBackupStatus(getBackupPhase) === 'backedUp';
  const hasCodeChanged = useBackupStatus((status) => status.hasRecoveryCodeChanged);
  const { data: counts } = useVaultQuery(['counts'], (vault) => vault.snapshots.countContents());
  const header = phone.points.find((point) => point.header)?.header;
  return (
    <View style={styles.comparison}>
      <Card>
        <Row
          icon={Smartphone}
          title={phone.label}
          subtitle={header ? joinDetails(formatVaultCounts(header)) : 'Contents unknown'}
          value={header ? formatBackupDay(header.createdAt, today) : undefined}
        />
        <Row
          icon={Smartphone}
          title="This phone"
          subtitle={counts && joinDetails(formatVaultCounts(counts))}
          value="Now"
        />
      </Card>
      {hasCodeChanged && <ChangedCodeBanner />}
      {!isBackedUp && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="This phone hasn’t backed up what it has now. It’s safer to wait for that."
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  comparison: { gap: spacing.md, marginBottom: spacing.md },
}));
