import type { ImportedFile } from '@hearthfile/scanning';
import { Button, EmptyState, ProgressBar, Screen, ScreenScrollView } from '@hearthfile/ui';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { IMPORT_PROGRESS_TEXTS } from '../documents/ImportSheet';
import { useFileImport } from '../documents/useFileImport';
import type { ScreenProps } from '../navigation/routes';
import { ScanNavigator } from './ScanNavigator';

/** Imports `pickedFiles`, then passes the result to `ScanNavigator`. */
export function ScanFlowScreen({ route, navigation }: ScreenProps<'ScanFlow'>): ReactNode {
  const { progress, importFiles } = useFileImport();
  const [files, setFiles] = useState<ImportedFile[] | null>(null);

  const importPickedFiles = useEffectEvent(async () => {
    const importedFiles = await importFiles(route.params.pickedFiles);
    const isEveryFileRefused = importedFiles?.length === 0;
    if (isEveryFileRefused) navigation.goBack();
    else setFiles(importedFiles);
  });
  useEffect(() => void importPickedFiles(), []);

  if (files) return <ScanNavigator initialFiles={files} />;
  return (
    <Screen footer={<Button variant="secondary" label="Cancel" onPress={navigation.goBack} />}>
      <ScreenScrollView>
        <EmptyState icon={ScanText} {...IMPORT_PROGRESS_TEXTS}>
          {progress && <ProgressBar {...progress} />}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
