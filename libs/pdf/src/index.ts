export { buildPrintout, type PrintRequest } from './content/buildPrintout';
export { buildEmergencySummary } from './content/care/buildEmergencySummary';
export {
  getGuideDefinition,
  type GuideSection,
  listGuideSections,
} from './content/care/buildGuide';
export type { GuideSectionCode } from './content/care/guideSections';
export { listMissingEmergencyTypes } from './content/care/listMissingEmergencyTypes';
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
