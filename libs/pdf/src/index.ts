export type { PdfFile } from './assembly/finishJob';
export { buildTimelinePrintout } from './content/buildTimelinePrintout';
export { buildEmergencySummary } from './content/care/buildEmergencySummary';
export {
  buildGuide,
  getGuideDefinition,
  type GuideSection,
  type GuideSelection,
  listGuideSections,
} from './content/care/buildGuide';
export type { GuideSectionCode } from './content/care/guideSections';
export {
  applySelection,
  countAttachedFiles,
  type ExportSelection,
} from './content/export/applySelection';
export { buildExport } from './content/export/buildExport';
export {
  type ExportCategory,
  type ExportSection,
  listExportCategories,
} from './content/export/listExportCategories';
export type { CareBlock, Printout, Row as PrintoutRow } from './content/Printout';
export { loadProfileContent, type ProfileContent } from './content/ProfileContent';
export { createNoticePdf } from './createNoticePdf';
export { type CreatedPdf, createPdf } from './createPdf';
