import { EmptyState, useNativeViews, useTheme } from '@hearthfile/ui';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';

interface ErrorTexts {
  title: string;
  message: string;
}

interface PdfFileViewProps {
  path: string;
  label: string;
  /** Shown when the native viewer cannot open `path`. */
  errorTexts: ErrorTexts;
}

export function PdfErrorState(errorTexts: ErrorTexts): ReactNode {
  return <EmptyState icon={FileX} palette="warning" {...errorTexts} />;
}

export function PdfFileView({ path, label, errorTexts }: PdfFileViewProps): ReactNode {
  const { colors } = useTheme();
  const { PdfViewer } = useNativeViews();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <PdfErrorState {...errorTexts} />;

  return (
    <PdfViewer
      path={path}
      accessibilityLabel={label}
      backgroundColor={colors.surfaceMuted}
      onError={() => setHasFailed(true)}
    />
  );
}
