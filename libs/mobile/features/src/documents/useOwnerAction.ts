import type { Action } from '@hearthfile/ui';
import type { DocumentSummary } from '@hearthfile/vault';

import { useAppNavigation } from '../navigation/routes';
import { useOpenPage } from '../navigation/useOpenPage';

/** Opens the record or the history event that `document` is attached to. */
export function useOwnerAction(document: DocumentSummary | undefined): Action | null {
  const navigation = useAppNavigation();
  const openPage = useOpenPage();
  if (!document) return null;

  const { recordId, eventId, profileId } = document;
  if (recordId) return { label: 'Open record', onPress: () => openPage('Record', { recordId }) };
  if (!eventId) return null;
  return {
    label: 'Open event',
    onPress: () => navigation.navigate('EventEditor', { profileId, eventId }),
  };
}
