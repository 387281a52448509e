import type { Cell } from './labels/splitIntoCells';
import type { Phrase } from './layout/buildPhrases';
import type { DateContext } from './values/parseDate';

/** The printed text of all pages. Both lists run from top to bottom. */
export interface ScannedDocument extends DateContext {
  phrases: Phrase[];
  /** The phrases, split at the labels of the chosen record type. */
  cells: Cell[];
}

/** The text that neither is a label nor directly follows one. */
export function listUnlabeledCells({ cells }: ScannedDocument): Cell[] {
  return cells.filter((cell) => !cell.label && !cell.previous);
}
