import { formatCount } from '@hearthfile/domain';
import { Banner } from '@hearthfile/ui';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

/** The banner does not scroll. The PDF itself names every omitted attachment. */
const MAX_LISTED_COUNT = 2;

export function OmissionsBanner({ omissions }: { omissions: readonly string[] }): ReactNode {
  const lines = omissions.slice(0, MAX_LISTED_COUNT);
  if (omissions.length > MAX_LISTED_COUNT) lines.push('The rest are named in the PDF.');
  return (
    <Banner
      isAlert
      tone="warning"
      icon={FileX}
      title={`${formatCount(omissions.length, 'attachment')} left out`}
      message={lines.join('\n')}
    />
  );
}
