import { compact, sumBy } from 'es-toolkit';

import type {
  AttachmentBlock,
  Block,
  Columns,
  Detail,
  Heading,
  Row,
  TableBlock,
  TextBlock,
} from '../content/Printout';
import { type Markup, markup } from './markup';
import { renderIcon } from './renderIcon';

/** A table with at most this many rows and details is kept on one page. */
const MAX_UNBREAKABLE_ITEM_COUNT = 12;

function renderUnbreakable(content: Markup): Markup {
  return markup`<div class="unbreakable">${content}</div>`;
}

function renderHeading({ text, icon }: Heading): Markup {
  return markup`<h3>${icon && renderIcon(icon)}${text}</h3>`;
}

function renderDetails(details: readonly Detail[]): Markup | null {
  if (details.length === 0) return null;
  const items = details.map(
    ({ label, text }) =>
      markup`<p class="detail"><span class="muted">${label}:</span><span class="text">${text}</span></p>`,
  );
  return markup`<div class="details">${items}</div>`;
}

function renderCells(texts: readonly string[], widthPercentages: readonly number[]): Markup[] {
  return texts.map(
    (text, index) => markup`<p class="text" style="width: ${widthPercentages[index]}%">${text}</p>`,
  );
}

function renderRow({ title, cells, details }: Row, { widthPercentages }: Columns): Markup {
  const [titleWidth = 0, ...cellWidths] = widthPercentages;
  const contentWidth = 100 - titleWidth;
  const relativeCellWidths = cellWidths.map((width) => (100 * width) / contentWidth);
  return markup`
    <div class="row columns">
      <p class="row-title text" style="width: ${titleWidth}%">${title}</p>
      <div style="width: ${contentWidth}%">
        <div class="columns">${renderCells(cells, relativeCellWidths)}</div>
        ${renderDetails(details)}
      </div>
    </div>`;
}

/**
 * WebKit ignores `break-after: avoid`, and `break-inside: avoid` on table rows. Rows are therefore
 * block elements, and the heading shares one unbreakable element with the first row.
 */
function renderTable({ categoryLabel, heading, note, columns, rows }: TableBlock): Markup {
  const [firstRow, ...otherRows] = rows.map((row) => renderRow(row, columns));
  const labels = columns.labels && renderCells(columns.labels, columns.widthPercentages);
  const table = markup`
    <div class="unbreakable">
      ${categoryLabel && markup`<h2>${categoryLabel}</h2>`}
      ${renderHeading(heading)}
      ${note && markup`<p class="note muted">${note}</p>`}
      ${labels && markup`<div class="column-labels columns overline muted">${labels}</div>`}
      ${firstRow}
    </div>
    ${otherRows.map(renderUnbreakable)}`;

  const itemCount = sumBy(rows, ({ details }) => 1 + details.length);
  return itemCount <= MAX_UNBREAKABLE_ITEM_COUNT ? renderUnbreakable(table) : table;
}

function renderAlertRow({ title, cells, details }: Row): Markup {
  return markup`
    <div class="paragraph unbreakable">
      <div class="alert">
        ${renderIcon('triangle-exclamation-point')}
        <div>
          <p class="row-title text">${title}</p>
          ${compact(cells).map((cell) => markup`<p class="text">${cell}</p>`)}
          ${renderDetails(details)}
        </div>
      </div>
    </div>`;
}

function renderText({ heading, text }: TextBlock): Markup {
  return renderUnbreakable(
    markup`${heading && renderHeading(heading)}<p class="paragraph text">${text}</p>`,
  );
}

export function renderBlock(block: Exclude<Block, AttachmentBlock>): Markup {
  switch (block.kind) {
    case 'table':
      return renderTable(block);
    case 'alert':
      return markup`${block.rows.map(renderAlertRow)}`;
    case 'text':
      return renderText(block);
    case 'code':
      return markup`<div class="paragraph unbreakable"><p class="code text">${block.code}</p></div>`;
  }
}
