import { colorsByScheme, spacing, typography } from '@hearthfile/design-tokens';
import type { PageLayout } from '@hearthfile/device';
import { formatDate, type IsoDate } from '@hearthfile/domain';

import { renderTypeStep } from './fonts';
import { markup } from './markup';
import { renderDocument } from './renderDocument';

const TYPE_SCALE = 0.6;

export interface Footers {
  name: string;
  printedOn: IsoDate;
  /** One for each page: the label of the attachment that the page belongs to, or null. */
  attachmentLabels: readonly (string | null)[];
}

/** A document with one footer at the top of each page. */
export function renderFooters(
  layout: PageLayout,
  { name, printedOn, attachmentLabels }: Footers,
): string {
  const styles = markup`
    body { ${renderTypeStep(typography.caption, TYPE_SCALE)} color: ${colorsByScheme.light.textMuted}; }
    footer + footer { break-before: page; page-break-before: always; }
    .columns { display: flex; justify-content: space-between; gap: ${spacing.lg}pt; }
    .page-number { flex: none; }
    .attachment-label { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  `;
  const footers = attachmentLabels.map(
    (label, pageIndex) => markup`
      <footer>
        <div class="columns">
          <p><bdi>${name}</bdi> · Printed ${formatDate(printedOn)}</p>
          <p class="page-number">Page ${pageIndex + 1} of ${attachmentLabels.length}</p>
        </div>
        ${label && markup`<p class="attachment-label">${label}</p>`}
      </footer>`,
  );
  return renderDocument(layout, styles, footers);
}
