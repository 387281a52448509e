import type { ExportSelection } from '@hearthfile/pdf';
import { Button } from '@hearthfile/ui';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../navigation/routes';

interface ExportActionsProps {
  profileId: string;
  selection: ExportSelection;
}

export function ExportActions({ profileId, selection }: ExportActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const isEmpty = selection.itemIds?.length === 0;
  const previewParams = { profileId, request: { kind: 'export', selection } } as const;
  return (
    <>
      <Button
        label="Share PDF"
        icon={Share}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('PdfPreview', { ...previewParams, shouldShare: true })}
      />
      <Button
        label="Preview"
        variant="secondary"
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('PdfPreview', previewParams)}
      />
    </>
  );
}
