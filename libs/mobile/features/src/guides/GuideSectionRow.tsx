import type { GuideSection } from '@hearthfile/pdf';
import { CheckboxRow, TextButton } from '@hearthfile/ui';
import type { ReactNode } from 'react';

interface GuideSectionRowProps {
  section: GuideSection;
  isChecked: boolean;
  onToggle: () => void;
  onAdd: () => void;
}

/** A section that prints nothing cannot be checked, so its whole row adds a record. */
export function GuideSectionRow({
  section: { label, summary, hasRecords },
  isChecked,
  onToggle,
  onAdd,
}: GuideSectionRowProps): ReactNode {
  return (
    <CheckboxRow
      title={label}
      subtitle={summary ?? 'Nothing recorded yet'}
      maxSubtitleLineCount={1}
      checked={isChecked}
      onChange={summary === null ? onAdd : onToggle}
      action={
        !hasRecords && (
          <TextButton
            label="Add"
            variant="secondary"
            accessibilityLabel={`Add to ${label}`}
            onPress={onAdd}
          />
        )
      }
    />
  );
}
