import type { ReactNode } from 'react';

import { useVaultQuery } from '../app/vaultQueries';
import { FallbackTaskScreen } from '../common/TaskScreen';
import type { ScreenProps } from '../navigation/routes';
import { EventForm } from './EventForm';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  const { profileId, eventId } = route.params;
  const title = eventId ? 'Edit event' : 'New event';
  const query = useVaultQuery(['event', profileId, eventId], async (vault) => {
    const profile = await vault.profiles.getProfile(profileId);
    const detail = eventId ? await vault.events.getEventDetail(eventId) : null;
    const isEventDeleted = eventId !== undefined && detail === null;
    return profile && !isEventDeleted ? { profile, detail } : null;
  });
  if (!query.data) return <FallbackTaskScreen title={title} query={query} />;

  return <EventForm title={title} {...query.data} />;
}
