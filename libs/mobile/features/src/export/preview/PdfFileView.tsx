import { EmptyState, useNativeViews, useTheme } from '@hearthfile/ui';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';

export function PdfFileView({ path, label }: { path: string; label: string }): ReactNode {
  const { colors } = useTheme();
  const { PdfViewer } = useNativeViews();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        palette="warning"
        title="Couldn’t show the preview"
        message="You can still share or print the PDF."
      />
    );
  }

  return (
    <PdfViewer
      path={path}
      accessibilityLabel={label}
      backgroundColor={colors.surfaceMuted}
      onError={() => setHasFailed(true)}
    />
  );
}
