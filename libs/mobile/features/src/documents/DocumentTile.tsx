import { getShortName, joinDetails, type Profile } from '@hearthfile/domain';
import { createStyles, Text, TouchableCard } from '@hearthfile/ui';
import type { DocumentSummary } from '@hearthfile/vault';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../app/useToday';
import { useAppNavigation } from '../navigation/routes';
import { describeDocument, getDocumentTitle } from './describeDocument';
import { Thumbnail } from './Thumbnail';

const THUMBNAIL_HEIGHT = 118;

interface DocumentTileProps {
  document: DocumentSummary;
  profile: Profile | undefined;
}

export function DocumentTile({ document, profile }: DocumentTileProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <TouchableCard
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
      style={styles.tile}
    >
      <Thumbnail content={document} height={THUMBNAIL_HEIGHT} />
      <View style={styles.caption}>
        <Text variant="secondary" weight="semibold">
          {getDocumentTitle(document)}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([profile && getShortName(profile), describeDocument(document, today)])}
        </Text>
      </View>
    </TouchableCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flexGrow: 1 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
