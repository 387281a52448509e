import { getRecordSubtitle, getRecordTitle, joinDetails } from '@hearthfile/domain';
import { Card, FormScrollView, Row } from '@hearthfile/ui';
import { type ReactNode, useState } from 'react';

import { RecordTypeTile } from '../common/CatalogTile';
import { FallbackTaskScreen, TaskScreen } from '../common/TaskScreen';
import type { ScreenProps } from '../navigation/routes';
import { useRecord } from '../records/useRecord';
import { ExportActions } from './ExportActions';
import { DEFAULT_EXPORT_OPTIONS, ExportOptions } from './ExportOptions';

const TITLE = 'Share this record';

export function ShareRecordScreen({ route }: ScreenProps<'ShareRecord'>): ReactNode {
  const query = useRecord(route.params.recordId);
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  if (!query.data) return <FallbackTaskScreen title={TITLE} query={query} />;

  const { record, recordType, profile, documents } = query.data;
  return (
    <TaskScreen
      title={TITLE}
      footer={
        <ExportActions profileId={profile.id} selection={{ ...options, itemIds: [record.id] }} />
      }
    >
      <FormScrollView>
        <Card>
          <Row
            leading={<RecordTypeTile recordType={recordType} />}
            title={getRecordTitle(record)}
            subtitle={joinDetails([profile.name, getRecordSubtitle(record)])}
            maxSubtitleLineCount={2}
          />
        </Card>
        <ExportOptions attachmentCount={documents.length} values={options} onChange={setOptions} />
      </FormScrollView>
    </TaskScreen>
  );
}
