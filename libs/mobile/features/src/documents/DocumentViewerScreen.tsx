import { getShortName, joinDetails } from '@hearthfile/domain';
import { Button, createStyles, ScreenTitle } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../app/useToday';
import { useVaultQuery } from '../app/vaultQueries';
import type { ScreenProps } from '../navigation/routes';
import { useOpenPage } from '../navigation/useOpenPage';
import { FallbackPage, Page } from '../shared/Page';
import { describeDocument, getDocumentTitle } from './describeDocument';
import { DocumentActions } from './DocumentActions';
import { OriginalView } from './OriginalView';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  const { documentId } = route.params;
  const styles = useStyles();
  const today = useToday();
  const openPage = useOpenPage();
  const query = useVaultQuery(['document', documentId], async (vault) => {
    const document = await vault.documents.getDocument(documentId);
    const profile = document && (await vault.profiles.getProfile(document.profileId));
    return document && profile && { document, profile };
  });
  if (!query.data) return <FallbackPage query={query} />;

  const { document, profile } = query.data;
  const { recordId } = document;
  const title = getDocumentTitle(document);
  return (
    <Page
      name={title}
      actions={
        <DocumentActions document={document} sharedName={`${getShortName(profile)} - ${title}`} />
      }
      footer={
        recordId !== null && (
          <Button
            variant="secondary"
            label="Open record"
            onPress={() => openPage('Record', { recordId })}
          />
        )
      }
    >
      <View style={styles.title}>
        <ScreenTitle
          variant="title"
          title={title}
          subtitle={joinDetails([getShortName(profile), describeDocument(document, today)])}
        />
      </View>
      <OriginalView content={document} label={title} />
    </Page>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  title: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
}));
