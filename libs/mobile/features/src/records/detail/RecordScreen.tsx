import { listFilledFields } from '@hearthfile/domain';
import { Card, IconButton, Row, ScreenScrollView, Section, TextButton } from '@hearthfile/ui';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { FallbackPage, Page } from '../../common/Page';
import type { ScreenProps } from '../../navigation/routes';
import { DismissReminderRow } from '../../reminders/DismissReminderRow';
import { LabeledValue } from '../LabeledValue';
import { useRecord } from '../useRecord';
import { FieldValueRow } from './FieldValueRow';
import { RecordActions } from './RecordActions';
import { RecordCard } from './RecordCard';
import { RecordDocuments } from './RecordDocuments';
import { RecordReminderRow } from './RecordReminderRow';

export function RecordScreen({ route, navigation }: ScreenProps<'Record'>): ReactNode {
  const { recordId } = route.params;
  const query = useRecord(recordId);
  if (!query.data) return <FallbackPage query={query} />;

  const { record, recordType, revisions, reminder } = query.data;
  const filledFields = listFilledFields(record);
  const identifier = filledFields.find(({ field }) => field.isSensitive);
  const details = filledFields.filter((filledField) => filledField !== identifier);
  return (
    <Page
      name={recordType.label}
      actions={
        <>
          <IconButton
            label="Share record"
            icon={Share}
            onPress={() => navigation.navigate('ShareRecord', { recordId })}
          />
          <TextButton
            label="Edit"
            color="text"
            onPress={() => navigation.navigate('EditRecord', { recordId })}
          />
        </>
      }
    >
      <ScreenScrollView key={recordId}>
        <RecordCard {...query.data} identifier={identifier} />
        <RecordDocuments {...query.data} />
        {(details.length > 0 || record.notes !== '') && (
          <Section title="Details">
            <Card>
              {details.map((detail) => (
                <FieldValueRow key={detail.field.key} {...detail} />
              ))}
              {record.notes !== '' && <LabeledValue label="Notes">{record.notes}</LabeledValue>}
            </Card>
          </Section>
        )}
        <Card>
          {record.expiresOn !== null && <RecordReminderRow {...query.data} />}
          {reminder && reminder.state !== 'dismissed' && <DismissReminderRow recordId={recordId} />}
          <Row
            icon={History}
            title="Change history"
            value={revisions.length > 0 ? String(revisions.length) : undefined}
            onPress={() => navigation.navigate('ChangeHistory', { recordId })}
          />
        </Card>
        <RecordActions {...query.data} />
      </ScreenScrollView>
    </Page>
  );
}
