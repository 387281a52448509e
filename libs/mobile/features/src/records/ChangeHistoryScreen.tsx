import {
  type FieldChange,
  formatChangedValue,
  formatDate,
  formatTime,
  getRecordTitle,
  getShortName,
  joinDetails,
  listRecordChanges,
  type Timestamp,
} from '@hearthfile/domain';
import { Card, CardList, Row, ScreenTitle, Section, Text } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FallbackPage, Page } from '../common/Page';
import type { ScreenProps } from '../navigation/routes';
import { LabeledValue } from './LabeledValue';
import { Revealable } from './Revealable';
import { useRecord } from './useRecord';

function formatTimestamp(timestamp: Timestamp): string {
  return joinDetails([formatDate(timestamp), formatTime(timestamp)]);
}

export function ChangeHistoryScreen({ route }: ScreenProps<'ChangeHistory'>): ReactNode {
  const query = useRecord(route.params.recordId);
  if (!query.data) return <FallbackPage query={query} />;

  const { record, revisions, profile } = query.data;
  const sections = listRecordChanges(record, revisions).map(({ id, changedAt, changes }) => ({
    key: id,
    title: formatTimestamp(changedAt),
    data: changes,
  }));
  return (
    <Page name="History">
      <CardList
        header={
          <ScreenTitle
            title="Change history"
            subtitle={joinDetails([getRecordTitle(record), getShortName(profile)])}
          />
        }
        sections={sections}
        getKey={(change) => change.key}
        renderRow={(change) =>
          change.field?.isSensitive ? (
            <Revealable label={change.label}>
              {(isRevealed, button) => (
                <ChangeRow change={change} isRevealed={isRevealed} action={button} />
              )}
            </Revealable>
          ) : (
            <ChangeRow change={change} />
          )
        }
        footer={
          <Section title={formatTimestamp(record.createdAt)}>
            <Card>
              <Row icon={Plus} title="Record added" />
            </Card>
          </Section>
        }
      />
    </Page>
  );
}

interface ChangeRowProps {
  change: FieldChange;
  isRevealed?: boolean;
  action?: ReactNode;
}

function ChangeRow({ change, isRevealed, action }: ChangeRowProps): ReactNode {
  const [previousText, nextText] = [change.previousValue, change.nextValue].map((value) =>
    value === null ? 'Empty' : formatChangedValue(change, value, { isRevealed }),
  );
  return (
    <LabeledValue label={change.label} action={action}>
      <Text color="textMuted" style={change.previousValue !== null && styles.replaced}>
        {previousText}
      </Text>
      {` → ${nextText}`}
    </LabeledValue>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
});
