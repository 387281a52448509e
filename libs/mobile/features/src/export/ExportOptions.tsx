import { formatCount } from '@hearthfile/domain';
import type { ExportSelection } from '@hearthfile/pdf';
import { Card, SwitchRow } from '@hearthfile/ui';
import type { ReactNode } from 'react';

type ExportOptionValues = Omit<ExportSelection, 'itemIds'>;

export const DEFAULT_EXPORT_OPTIONS: ExportOptionValues = {
  shouldIncludeAttachments: false,
  isRevealed: false,
};

interface ExportOptionsProps {
  attachmentCount: number;
  values: ExportOptionValues;
  onChange: (values: ExportOptionValues) => void;
}

export function ExportOptions({
  attachmentCount,
  values,
  onChange,
}: ExportOptionsProps): ReactNode {
  return (
    <Card>
      <SwitchRow
        title="Include attachments"
        subtitle={attachmentCount > 0 ? formatCount(attachmentCount, 'document') : 'No documents'}
        isOn={values.shouldIncludeAttachments}
        onChange={(shouldIncludeAttachments) => onChange({ ...values, shouldIncludeAttachments })}
      />
      <SwitchRow
        title="Show full ID numbers"
        subtitle="Otherwise at most the last 4 digits. Attachments still show them in full."
        isOn={values.isRevealed}
        onChange={(isRevealed) => onChange({ ...values, isRevealed })}
      />
    </Card>
  );
}
