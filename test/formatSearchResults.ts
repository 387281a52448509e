import type { SearchResults, TextSegment } from '@hearthfile/vault';

function formatSegments(segments: readonly TextSegment[]): string {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

/** Flattens the groups, and puts each match in square brackets. */
export function formatSearchResults({
  groups,
}: SearchResults): { title: string; snippet: string }[] {
  return groups
    .flatMap(({ results }) => results)
    .map(({ title, snippet }) => ({
      title: formatSegments(title),
      snippet: formatSegments(snippet),
    }));
}
