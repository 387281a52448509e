import type { IsoDate } from '@hearthfile/domain';

import { buildTimelinePrintout } from './buildTimelinePrintout';
import { buildEmergencySummary } from './care/buildEmergencySummary';
import { buildGuide, type GuideSelection } from './care/buildGuide';
import type { ExportSelection } from './export/applySelection';
import { buildExport } from './export/buildExport';
import type { Printout } from './Printout';
import type { ProfileContent } from './ProfileContent';

/** What the user chose to print. It is plain JSON, so it can be a route parameter. */
export type PrintRequest =
  | { kind: 'export'; selection: ExportSelection }
  | { kind: 'guide'; selection: GuideSelection }
  | { kind: 'emergencySummary'; isRevealed: boolean }
  | { kind: 'timeline'; typeKey: string | null };

export function buildPrintout(
  content: ProfileContent,
  request: PrintRequest,
  today: IsoDate,
): Printout {
  switch (request.kind) {
    case 'export':
      return buildExport(content, request.selection, today);
    case 'guide':
      return buildGuide(content, request.selection, today);
    case 'emergencySummary':
      return buildEmergencySummary(content, { today, isRevealed: request.isRevealed });
    case 'timeline':
      return buildTimelinePrintout(content, request.typeKey, today);
  }
}
