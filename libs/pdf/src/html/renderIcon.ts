import type { PrintIconName } from '../content/Printout';
import { ICON_NODES } from './iconNodes';
import { type Markup, markup } from './markup';

export function renderIcon(name: PrintIconName): Markup {
  const shapes = ICON_NODES[name].map(([tagName, attributes]) => {
    const attributeList = Object.entries(attributes).map(
      ([key, value]) => markup` ${key}="${value}"`,
    );
    return markup`<${tagName}${attributeList} />`;
  });
  return markup`<svg class="icon" viewBox="0 0 24 24">${shapes}</svg>`;
}
