import { formatCount, formatInteger } from '@hearthfile/domain';
import {
  Button,
  CardList,
  EmptyState,
  ScreenTitle,
  SearchField,
  Text,
  useAnnouncement,
} from '@hearthfile/ui';
import { MAX_QUERY_LENGTH } from '@hearthfile/vault';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Page } from '../common/Page';
import { QueryFallback } from '../common/QueryFallback';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { SearchResultRow } from './SearchResultRow';
import { type SearchState, useSearch } from './useSearch';

export function SearchScreen(): ReactNode {
  const { text, setText, query, increaseLimit } = useSearch();
  const { groups = [], resultCount = 0, isTruncated, searchedText } = query.data ?? {};
  useAnnouncement(searchedText ? formatCount(resultCount, 'result') : undefined);

  const sections = groups.map(({ profile, results }) => ({
    key: profile.id,
    title: profile.name,
    leading: <ProfileAvatar profile={profile} size="inline" />,
    count: isTruncated ? undefined : results.length,
    data: results,
  }));

  return (
    <Page name="Search">
      <CardList
        header={
          <>
            <ScreenTitle variant="display" title="Search" />
            <SearchField
              label="Search everything"
              value={text}
              maxLength={MAX_QUERY_LENGTH}
              onChange={setText}
            />
          </>
        }
        sections={sections}
        getKey={(result) => result.id}
        renderRow={(result) => <SearchResultRow result={result} />}
        emptyState={<SearchPlaceholder query={query} />}
        footer={
          isTruncated && <TruncationNotice resultCount={resultCount} onShowMore={increaseLimit} />
        }
      />
    </Page>
  );
}

function SearchPlaceholder({ query }: Pick<SearchState, 'query'>): ReactNode {
  if (query.isError) return <QueryFallback query={query} />;
  if (!query.data?.searchedText) {
    return (
      <EmptyState
        icon={Search}
        title="Find anything"
        message="Try a name, a medication, the last digits of a number, or any word in a scanned document."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      palette="neutral"
      title="No results"
      message={`Nothing matches “${query.data.searchedText}”. Check the spelling, or try fewer words.`}
    />
  );
}

interface TruncationNoticeProps {
  resultCount: number;
  onShowMore: () => void;
}

function TruncationNotice({ resultCount, onShowMore }: TruncationNoticeProps): ReactNode {
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {`Showing the ${formatInteger(resultCount)} best matches`}
      </Text>
      <Button variant="secondary" label="Show more" onPress={onShowMore} />
    </>
  );
}
