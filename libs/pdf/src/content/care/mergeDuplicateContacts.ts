import { foldText, getDialableNumber, joinDetails } from '@hearthfile/domain';
import { groupBy, uniq } from 'es-toolkit';

import type { Row, TableBlock } from '../Printout';

function getContactKey({ title, phoneNumber = '' }: Row): string {
  return `${foldText(title)}/${getDialableNumber(phoneNumber)}`;
}

function mergeRows(first: Row, second: Row): Row {
  const cells = first.cells.map((cell, index) => {
    const parts = [cell, second.cells[index] ?? ''].flatMap((text) => text.split(' · '));
    return joinDetails(uniq(parts));
  });
  return { ...first, cells, details: [...first.details, ...second.details] };
}

/** Merges rows with the same name and number: an emergency contact is often the health care proxy too. */
export function mergeDuplicateContacts(table: TableBlock): TableBlock {
  const groups = Object.values(groupBy(table.rows, getContactKey));
  return { ...table, rows: groups.map((rows) => rows.reduce(mergeRows)) };
}
