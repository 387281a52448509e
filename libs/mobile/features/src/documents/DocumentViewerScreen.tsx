import { getShortName, joinDetails } from '@hearthfile/domain';
import { Button, createStyles, ScreenTitle } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../app/useToday';
import { useVaultQuery } from '../app/vaultQueries';
import { FallbackPage, Page } from '../common/Page';
import type { ScreenProps } from '../navigation/routes';
import { describeDocument, getDocumentTitle } from './describeDocument';
import { DocumentActions } from './DocumentActions';
import { OriginalView } from './OriginalView';
import { useOwnerAction } from './useOwnerAction';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  const { documentId } = route.params;
  const styles = useStyles();
  const today = useToday();
  const query = useVaultQuery(['document', documentId], async (vault) => {
    const document = await vault.documents.getDocument(documentId);
    const profile = document && (await vault.profiles.getProfile(document.profileId));
    return document && profile && { document, profile };
  });
  const ownerAction = useOwnerAction(query.data?.document);
  if (!query.data) return <FallbackPage query={query} />;

  const { document, profile } = query.data;
  const title = getDocumentTitle(document);
  return (
    <Page
      name={title}
      actions={
        <DocumentActions document={document} sharedName={`${getShortName(profile)} - ${title}`} />
      }
      footer={ownerAction && <Button variant="secondary" {...ownerAction} />}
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
