import type { UnavailabilityReason, UnavailableDocument } from '@hearthfile/backup';
import { formatCount, formatInteger, joinDetails } from '@hearthfile/domain';
import { Badge, Button, Card, Row, type Tone } from '@hearthfile/ui';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemTitle } from '../deletedItems/describeItem';
import { FailureLayout } from './FailureLayout';

const MAX_ROW_COUNT = 20;

const BADGES = {
  corrupt: { label: 'Damaged', tone: 'danger' },
  notSynced: { label: 'Not synced', tone: 'warning' },
  skipped: { label: 'Not in backup', tone: 'neutral' },
} satisfies Record<UnavailabilityReason, { label: string; tone: Tone }>;

function getAdvice({ canStillSync, canSkip }: { canStillSync: boolean; canSkip: boolean }): string {
  if (canStillSync) return 'Files can take a while to reach a new phone, so try again soon.';
  return canSkip
    ? 'You can still restore everything else.'
    : 'Another backup may have a good copy.';
}

interface UnavailableDocumentsViewProps {
  documents: readonly UnavailableDocument[];
  skipLabel?: string;
  onRetry: () => void;
  onSkip: () => void;
}

export function UnavailableDocumentsView({
  documents,
  skipLabel,
  onRetry,
  onSkip,
}: UnavailableDocumentsViewProps): ReactNode {
  const canStillSync = documents.some(({ reason }) => reason === 'notSynced');
  const advice = getAdvice({ canStillSync, canSkip: skipLabel !== undefined });
  const omittedCount = documents.length - MAX_ROW_COUNT;
  return (
    <FailureLayout
      icon={FileX}
      title={`${formatCount(documents.length, 'document')} can’t be restored`}
      message={`Nothing on this phone has changed. ${advice}`}
      buttons={
        <>
          {skipLabel !== undefined && (
            <Button
              variant={canStillSync ? 'secondary' : 'primary'}
              label={skipLabel}
              onPress={onSkip}
            />
          )}
          <Button
            variant={canStillSync ? 'primary' : 'secondary'}
            label="Try again"
            onPress={onRetry}
          />
        </>
      }
    >
      <View style={styles.list}>
        <Card>
          {documents
            .slice(0, MAX_ROW_COUNT)
            .map(({ id, parent, profileName, fileName, reason }) => (
              <Row
                key={id}
                title={parent ? getItemTitle(parent) : 'Profile photo'}
                subtitle={joinDetails([profileName, fileName])}
                badge={<Badge {...BADGES[reason]} />}
              />
            ))}
          {omittedCount > 0 && (
            <Row title={`And ${formatInteger(omittedCount)} more`} titleColor="textMuted" />
          )}
        </Card>
      </View>
    </FailureLayout>
  );
}

const styles = StyleSheet.create({ list: { alignSelf: 'stretch' } });
