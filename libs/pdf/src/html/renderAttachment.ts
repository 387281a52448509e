import { formatCount } from '@hearthfile/domain';

import type { AttachmentBlock, PrintIconName } from '../content/Printout';
import { type Markup, markup } from './markup';
import { renderIcon } from './renderIcon';

/** An ID-1 card has a ratio of 1.59 and a passport page of 1.42. A 4:3 photo is below this. */
const MIN_CARD_ASPECT_RATIO = 1.4;

export interface EmbeddedImage {
  dataUri: string;
  aspectRatio: number;
}

/** Cards are printed two to a row. Any other image can be a page of text, so it is printed large. */
function getFigureClass(aspectRatio: number): string {
  if (aspectRatio >= MIN_CARD_ASPECT_RATIO) return 'card';
  return aspectRatio < 1 ? 'portrait' : 'landscape';
}

export function renderImage(
  { document, ownerTitle }: AttachmentBlock,
  { dataUri, aspectRatio }: EmbeddedImage,
): Markup {
  return markup`<figure class="unbreakable ${getFigureClass(aspectRatio)}">
      <img alt="" src="${dataUri}">
      <figcaption class="muted"><bdi>${ownerTitle}</bdi> · <bdi>${document.fileName}</bdi></figcaption>
    </figure>`;
}

function renderNote(icon: PrintIconName, text: string): Markup {
  return markup`<div class="unbreakable"><div class="attachment-note">${renderIcon(icon)}<p>${text}</p></div></div>`;
}

export function renderAppendedNote(
  { document, ownerTitle }: AttachmentBlock,
  pageCount: number,
): Markup {
  return renderNote(
    'paperclip',
    `${ownerTitle} · ${document.fileName} (${formatCount(pageCount, 'page')}) is at the end of this PDF.`,
  );
}

export function renderOmissionNote(description: string): Markup {
  return renderNote('circle-slash', `Left out: ${description}`);
}
