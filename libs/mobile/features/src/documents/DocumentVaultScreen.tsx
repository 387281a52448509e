import { getShortName } from '@hearthfile/domain';
import {
  ChipGroup,
  createStyles,
  EmptyState,
  GridRow,
  ScreenTitle,
  SCROLL_PROPS,
  useContentStyles,
  useGridColumnCount,
} from '@hearthfile/ui';
import { chunk } from 'es-toolkit';
import Files from 'lucide-react-native/icons/files';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Page } from '../common/Page';
import { QueryFallback } from '../common/QueryFallback';
import type { ScreenProps } from '../navigation/routes';
import { useProfiles } from '../profiles/useProfiles';
import { DocumentTile } from './DocumentTile';
import { useDocuments } from './useDocuments';

export function DocumentVaultScreen({ navigation }: ScreenProps<'DocumentVault'>): ReactNode {
  const styles = useStyles();
  const contentStyles = useContentStyles();
  const columnCount = useGridColumnCount();
  const [profileId, setProfileId] = useState<string | null>(null);
  const { data: profiles = [] } = useProfiles();
  const query = useDocuments(profileId);

  const filterOptions = [
    { value: null, label: 'Everyone' },
    ...profiles.map((profile) => ({ value: profile.id, label: getShortName(profile) })),
  ];
  const header = (
    <View style={styles.gap}>
      <ScreenTitle title="Document vault" />
      <ChipGroup
        isScrollable
        label="Whose documents"
        options={filterOptions}
        value={profileId}
        onChange={setProfileId}
      />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={Files}
      title="No documents yet"
      message="Every photo and PDF that you scan or attach is kept here, encrypted."
      action={{
        label: 'Scan a document',
        icon: ScanLine,
        onPress: () => navigation.navigate('ScanTab'),
      }}
    />
  );

  return (
    <Page name="Documents">
      <FlatList
        {...SCROLL_PROPS}
        contentContainerStyle={[contentStyles.padding, styles.gap]}
        data={chunk(query.data ?? [], columnCount)}
        initialNumToRender={4}
        windowSize={5}
        onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        renderItem={({ item: documents }) => (
          <GridRow>
            {documents.map((document) => (
              <DocumentTile
                key={document.id}
                document={document}
                profile={profiles.find(({ id }) => id === document.profileId)}
              />
            ))}
          </GridRow>
        )}
      />
    </Page>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  gap: { gap: sizes.gridGap },
}));
