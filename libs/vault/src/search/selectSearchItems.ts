import { getRecordType, joinDetails, type VaultDocument } from '@hearthfile/domain';
import { keyBy } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { selectRows, selectRowsByIds } from '../database/selectRows';
import { listSearchItems, type SearchItem } from './listSearchItems';

type AttachedDocument = VaultDocument & { typeCode: string | null };

const SELECT_DOCUMENTS = `
  SELECT documents.*, typeCode FROM documents LEFT JOIN records ON records.id = recordId
  WHERE documents.id IN (SELECT value FROM json_each(?))`;

/** Every picture from the camera is named "Photo.jpg", so the record's type distinguishes them. */
function qualifyPhotoName({ typeCode, ...document }: AttachedDocument): VaultDocument {
  if (!typeCode || document.mime !== 'image/jpeg') return document;
  const { label } = getRecordType(typeCode);
  if (document.fileName.startsWith(label)) return document;
  return { ...document, fileName: joinDetails([label, document.fileName]) };
}

/** The items to display, in the order of `entityIds`. */
export async function selectSearchItems(
  connection: Connection,
  entityIds: readonly string[],
): Promise<SearchItem[]> {
  const documents = await selectRows<AttachedDocument>(connection, SELECT_DOCUMENTS, [
    JSON.stringify(entityIds),
  ]);
  const items = listSearchItems({
    profiles: await selectRowsByIds(connection, 'profiles', entityIds),
    records: await selectRowsByIds(connection, 'records', entityIds),
    historyEvents: await selectRowsByIds(connection, 'historyEvents', entityIds),
    documents: documents.map(qualifyPhotoName),
  });
  const itemsById = keyBy(items, ({ target }) => target.id);
  return entityIds.flatMap((id) => itemsById[id] ?? []);
}
