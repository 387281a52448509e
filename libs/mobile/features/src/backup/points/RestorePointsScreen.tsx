import type { RestorePoint } from '@hearthfile/backup';
import {
  Badge,
  Banner,
  Card,
  CardList,
  EmptyState,
  Row,
  ScreenTitle,
  Skeleton,
} from '@hearthfile/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../app/useToday';
import { Page } from '../../common/Page';
import { useConnectDriveAction, useSwitchAccountAction } from '../account/driveAccountActions';
import { useBackupStatus, useDriveName } from '../useBackup';
import { describeRestorePoint } from './describeRestorePoint';
import { groupByPeriod, groupByPhone } from './groupRestorePoints';
import { RemoveBackupsRow } from './RemoveBackupsRow';
import { RestoreSheet } from './RestoreSheet';
import { useLoadRestorePoints } from './useLoadRestorePoints';

export function RestorePointsScreen(): ReactNode {
  const today = useToday();
  const query = useLoadRestorePoints();
  const points = useBackupStatus((status) => status.restorePoints);
  const offer = useBackupStatus((status) => status.restoreOffer);
  const canRemoveOtherBackups = useBackupStatus((status) => status.canRemoveOtherBackups);
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint | null>(null);

  const loadedPoints = points.filter((point) => point.state !== 'notLoaded');
  const phones = groupByPhone(loadedPoints, offer);
  const removablePhones =
    canRemoveOtherBackups && query.isSuccess ? phones.filter((phone) => !phone.isThisPhone) : [];
  return (
    <Page name="Restore points">
      <CardList
        header={
          <>
            <ScreenTitle
              title="Restore points"
              subtitle="Your 10 latest backups, and one for each day you used Hearthfile in the last 6 months."
            />
            {query.isError && phones.length > 0 && <DriveError query={query} isBanner />}
          </>
        }
        sections={groupByPeriod(phones, today)}
        getKey={(point) => point.id}
        renderRow={(point) => {
          const { badge, ...texts } = describeRestorePoint(point, today);
          return (
            <Row {...texts} badge={<Badge {...badge} />} onPress={() => setSelectedPoint(point)} />
          );
        }}
        emptyState={<EmptyPointList query={query} />}
        footer={
          <Card>
            {removablePhones.map((phone) => (
              <RemoveBackupsRow key={phone.installationId} phone={phone} />
            ))}
          </Card>
        }
      />
      {selectedPoint && (
        <RestoreSheet point={selectedPoint} onClose={() => setSelectedPoint(null)} />
      )}
    </Page>
  );
}

function EmptyPointList({ query }: { query: UseQueryResult }): ReactNode {
  const driveName = useDriveName();
  const switchAccountAction = useSwitchAccountAction();
  if (query.isFetching) return <Skeleton />;
  if (query.isError) return <DriveError query={query} />;
  return (
    <EmptyState
      icon={History}
      title="No backups found yet"
      message={`On a new phone, they can take a few minutes to show up. Use the same ${driveName} account as before.`}
      action={{ label: 'Look again', onPress: () => void query.refetch() }}
      secondaryAction={switchAccountAction}
    />
  );
}

function DriveError({ query, isBanner }: { query: UseQueryResult; isBanner?: boolean }): ReactNode {
  const switchAccountAction = useSwitchAccountAction();
  const content = {
    icon: CloudOff,
    title: `Can’t reach your ${useDriveName()}`,
    message: 'Check that you’re online and signed in, and that the drive is turned on.',
    action: useConnectDriveAction() ?? { label: 'Try again', onPress: () => void query.refetch() },
  };
  return isBanner ? (
    <Banner tone="warning" {...content} />
  ) : (
    <EmptyState palette="warning" {...content} secondaryAction={switchAccountAction} />
  );
}
