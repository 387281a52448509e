import {
  CATEGORIES,
  type CategoryCode,
  type ProfileKind,
  type RecordType,
  searchRecordTypes,
} from '@hearthfile/domain';
import {
  CardList,
  type CardListSection,
  createStyles,
  EmptyState,
  Row,
  SearchField,
} from '@hearthfile/ui';
import { partition } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useSetting } from '../app/AppRuntime';
import { RecordTypeTile } from '../common/CatalogTile';

export const FALLBACK_TYPE_CODE = 'otherDocument';

interface RecordTypeListProps {
  /** Null lists the types of every kind of profile. */
  kind: ProfileKind | null;
  firstCategory?: CategoryCode;
  /** Listed first until the user searches. */
  suggestions?: CardListSection<RecordType>;
  onSelect: (typeCode: string) => void;
}

export function RecordTypeList({
  kind,
  firstCategory,
  suggestions,
  onSelect,
}: RecordTypeListProps): ReactNode {
  const styles = useStyles();
  const [hiddenCategories] = useSetting('hiddenCategories');
  const [query, setQuery] = useState('');

  const groups = searchRecordTypes({ kind, hiddenCategories, query });
  const sections = partition(groups, (group) => group.category === firstCategory)
    .flat()
    .map(({ category, recordTypes }) => ({
      key: category,
      title: CATEGORIES[category].label,
      data: recordTypes,
    }));
  const hasSuggestions = suggestions && suggestions.data.length > 0 && query.trim() === '';

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search record types" value={query} onChange={setQuery} />
      </View>
      <CardList
        sections={hasSuggestions ? [suggestions, ...sections] : sections}
        getKey={(recordType) => recordType.code}
        renderRow={(recordType) => (
          <Row
            leading={<RecordTypeTile recordType={recordType} />}
            title={recordType.label}
            onPress={() => onSelect(recordType.code)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            palette="neutral"
            title="No record type matches"
            message="Try another word, or keep it as a general document."
            action={{ label: 'Use “Other document”', onPress: () => onSelect(FALLBACK_TYPE_CODE) }}
          />
        }
      />
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  search: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.lg,
    paddingBottom: sizes.contentGap,
  },
}));
