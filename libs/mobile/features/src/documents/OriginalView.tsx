import { isPasswordProtected } from '@hearthfile/domain';
import { createStyles, EmptyState, ErrorState, useTheme, ZoomableImage } from '@hearthfile/ui';
import type { DocumentContent } from '@hearthfile/vault';
import { useQuery } from '@tanstack/react-query';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useVault } from '../app/vaultQueries';
import type { QueryFallbackProps } from '../common/QueryFallback';
import { PdfBytesView } from './PdfBytesView';
import { useImageUri } from './useImageUri';

interface OriginalViewProps {
  content: DocumentContent;
  label: string;
}

/** Fills its parent with a zoomable image or PDF. */
export function OriginalView(props: OriginalViewProps): ReactNode {
  const styles = useStyles();
  if (isPasswordProtected(props.content)) {
    return (
      <EmptyState
        icon={FileLock}
        palette="warning"
        title="This PDF needs a password"
        message="It’s kept as it is. Once it’s saved, share it with an app that can ask for the password."
      />
    );
  }
  return (
    <View style={styles.canvas}>
      {props.content.mime === 'application/pdf' ? (
        <OriginalPdf {...props} />
      ) : (
        <OriginalImage {...props} />
      )}
    </View>
  );
}

function OriginalImage({ content, label }: OriginalViewProps): ReactNode {
  const query = useImageUri(content, 'original');
  return query.data ? (
    <ZoomableImage uri={query.data} label={label} />
  ) : (
    <OriginalFallback query={query} />
  );
}

function OriginalPdf({ content, label }: OriginalViewProps): ReactNode {
  const { documents } = useVault();
  const query = useQuery({
    queryKey: ['pdf', content.sha256],
    queryFn: () => documents.readOriginal(content),
    gcTime: 0,
  });
  return query.data ? (
    <PdfBytesView bytes={query.data} label={label} />
  ) : (
    <OriginalFallback query={query} />
  );
}

function OriginalFallback({ query }: QueryFallbackProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!query.isError)
    return (
      <ActivityIndicator aria-label="Loading" color={colors.textMuted} style={styles.canvas} />
    );
  return (
    <ErrorState
      title="Couldn’t open this document"
      message="If it stays that way, add it again or go back to a restore point in Settings."
      onRetry={() => query.refetch()}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
