import type { DocumentContent } from '@hearthfile/vault';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../app/AppRuntime';
import { useVault } from '../app/vaultQueries';

/** Short, so that scrolling through a large vault does not keep every decrypted image. */
const CACHE_TIME_MS = 10_000;

/** A JPEG as a data URI, which keeps its plaintext off the disk. Null when there is no thumbnail. */
export function useImageUri(
  content: DocumentContent | null,
  size: 'thumbnail' | 'original',
): UseQueryResult<string | null> {
  const { documents } = useVault();
  const { crypto } = useServices();

  async function readImageUri(source: DocumentContent): Promise<string | null> {
    const bytes = await (size === 'thumbnail'
      ? documents.readThumbnail(source)
      : documents.readOriginal(source));
    return bytes && `data:image/jpeg;base64,${await crypto.encodeBase64(bytes)}`;
  }

  return useQuery({
    queryKey: ['image', content?.sha256, size],
    queryFn: content ? () => readImageUri(content) : skipToken,
    gcTime: CACHE_TIME_MS,
  });
}
