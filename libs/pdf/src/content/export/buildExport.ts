import {
  formatDate,
  getRecordType,
  isCurrentMedication,
  type IsoDate,
  joinDetails,
  type VaultRecord,
} from '@hearthfile/domain';

import { getTypeHeading } from '../buildTable';
import { describeAbsentAllergies, describeAbsentMedications } from '../describeAbsence';
import { groupMedications } from '../groupMedications';
import type { Printout, TextBlock } from '../Printout';
import type { ProfileContent } from '../ProfileContent';
import { omitFields } from '../selectRecords';
import { applySelection, type ExportSelection } from './applySelection';
import { buildCategoryTables } from './buildCategoryTables';
import { indexAttachments, insertAttachments } from './insertAttachments';
import { listExportCategories } from './listExportCategories';

/** A longer export is described and divided by category instead of by section. */
const MAX_LISTED_SECTION_COUNT = 6;

function hasAllergies(records: readonly VaultRecord[]): boolean {
  return records.some(({ typeCode }) => typeCode === 'allergy');
}

/** "No known allergies" and "Takes no medication" are never printed when a record contradicts them. */
function omitOverriddenStatuses(content: ProfileContent, today: IsoDate): ProfileContent {
  const keys: string[] = [];
  if (hasAllergies(content.records)) keys.push('allergyStatus');
  if (content.records.some((record) => isCurrentMedication(record, today)))
    keys.push('medicationStatus');
  return { ...content, records: content.records.map((record) => omitFields(record, keys)) };
}

/** A whole-profile export names absent data, because a missing section would imply "none". */
function buildAbsenceBlocks({ profile, records }: ProfileContent, today: IsoDate): TextBlock[] {
  if (profile.kind === 'home')
    return records.length === 0 ? [{ kind: 'text', text: 'Nothing is recorded yet.' }] : [];

  const blocks: TextBlock[] = [];
  const { current } = groupMedications(records, today);
  if (!hasAllergies(records)) {
    blocks.push({
      kind: 'text',
      heading: getTypeHeading('allergy'),
      text: describeAbsentAllergies(records),
    });
  }
  if (current.records.length === 0) {
    blocks.push({
      kind: 'text',
      heading: current.heading,
      text: describeAbsentMedications(records),
    });
  }
  return blocks;
}

function getExportTitle(
  { records: [record] }: ProfileContent,
  itemIds: ExportSelection['itemIds'],
): string {
  return record && itemIds?.length === 1 ? getRecordType(record.typeCode).label : 'Records';
}

export function buildExport(
  content: ProfileContent,
  { itemIds, shouldIncludeAttachments, isRevealed }: ExportSelection,
  today: IsoDate,
): Printout {
  const { profile } = content;
  const selected = applySelection(omitOverriddenStatuses(content, today), itemIds);
  const attachmentIndex = indexAttachments(
    shouldIncludeAttachments ? selected : { ...selected, documents: [] },
  );
  const categories = listExportCategories(selected);
  const sections = categories.flatMap((category) => category.sections);
  const isDivided = sections.length > MAX_LISTED_SECTION_COUNT;
  const labels = (isDivided ? categories : sections).map(({ label }) => label);

  const tables = categories.flatMap((category) =>
    buildCategoryTables(category, selected, content.records, { today, isRevealed }).map(
      (table, index) =>
        isDivided && index === 0 ? { ...table, categoryLabel: category.label } : table,
    ),
  );

  return {
    title: getExportTitle(selected, itemIds),
    profile,
    subtitle: joinDetails([
      profile.species,
      profile.birthDate && `Born ${formatDate(profile.birthDate)}`,
      labels.length > 0 && `Includes: ${labels.join(', ')}`,
    ]),
    blocks: [
      ...(itemIds === null ? buildAbsenceBlocks(content, today) : []),
      ...tables.flatMap((table) => insertAttachments(table, attachmentIndex)),
    ],
  };
}
