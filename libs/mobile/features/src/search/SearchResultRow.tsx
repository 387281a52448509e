import { getRecordType } from '@hearthfile/domain';
import { createStyles, IconTile, Row, Text } from '@hearthfile/ui';
import type { SearchResult, TextSegment } from '@hearthfile/vault';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';

import { RecordTypeTile } from '../common/CatalogTile';
import { useAppNavigation } from '../navigation/routes';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { useProfiles } from '../profiles/useProfiles';
import { EVENT_TILES } from '../timeline/eventTiles';

interface SearchResultProps {
  result: SearchResult;
}

/** Memoized, because each keystroke renders the list once before its results arrive. */
export const SearchResultRow = memo(function SearchResultRow({
  result,
}: SearchResultProps): ReactNode {
  const navigation = useAppNavigation();

  function openResult(): void {
    const { kind, id, profileId } = result;
    switch (kind) {
      case 'profile':
        return navigation.navigate('Profile', { profileId });
      case 'record':
        return navigation.navigate('Record', { recordId: id });
      case 'event':
        return navigation.navigate('EventEditor', { profileId, eventId: id });
      case 'document':
        return navigation.navigate('DocumentViewer', { documentId: id });
    }
  }

  return (
    <Row
      leading={<ResultTile result={result} />}
      title={<HighlightedText segments={result.title} variant="body" />}
      subtitle={
        result.snippet.length > 0 && <HighlightedText segments={result.snippet} variant="caption" />
      }
      onPress={openResult}
    />
  );
});

function ResultTile({ result }: SearchResultProps): ReactNode {
  switch (result.kind) {
    case 'profile':
      return <ResultAvatar profileId={result.id} />;
    case 'record':
      return <RecordTypeTile recordType={getRecordType(result.typeCode)} />;
    case 'event':
      return <IconTile {...EVENT_TILES[result.eventKind]} />;
    case 'document':
      return <IconTile icon={result.mime === 'application/pdf' ? FileText : FileImage} />;
  }
}

function ResultAvatar({ profileId }: { profileId: string }): ReactNode {
  const profile = useProfiles().data?.find(({ id }) => id === profileId);
  return profile && <ProfileAvatar profile={profile} size="row" />;
}

interface HighlightedTextProps {
  segments: readonly TextSegment[];
  /** That of the enclosing text. */
  variant: 'body' | 'caption';
}

function HighlightedText({ segments, variant }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} variant={variant} weight="semibold" color="accent" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { backgroundColor: colors.accentSurface },
}));
