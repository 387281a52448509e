import { EmptyState, ErrorState, Skeleton } from '@hearthfile/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useCorruptionNotice } from '../app/CorruptionBanner';

export interface QueryFallbackProps {
  query: { isError: boolean; isSuccess: boolean; refetch: () => unknown };
}

/** For a query without data: its skeleton, its error, or the notice that its item was deleted. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const corruptionNotice = useCorruptionNotice();
  if (query.isError && corruptionNotice) {
    return <EmptyState palette="warning" {...corruptionNotice} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title="Couldn’t load this"
        message="Your records are still on this phone."
        onRetry={() => query.refetch()}
      />
    );
  }
  if (query.isSuccess) {
    return (
      <EmptyState
        icon={Trash}
        palette="neutral"
        title="This was deleted"
        message="You can bring it back from a restore point in Settings."
      />
    );
  }
  return <Skeleton />;
}
