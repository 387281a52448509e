export { type CacheFile, clearCache, createCacheFile } from './files/cacheFiles';
export type { StagingArea } from './files/StagingDirectory';
export { archiveUnreadableVault, openVault } from './openVault';
export type { Deletion } from './repositories/deletionRepository';
export type { DocumentContent, DocumentSummary } from './repositories/documentRepository';
export type {
  HistoryEventDetail,
  HistoryEventInput,
  HistoryEventSummary,
} from './repositories/historyEventRepository';
export type { ProfileInput, ProfileSummary } from './repositories/profileRepository';
export type { RecordDetail, RecordSummary, RecordTypeCount } from './repositories/recordRepository';
export type { ReminderSchedule, ReminderSummary } from './repositories/reminderRepository';
export type { RecordInput } from './repositories/writeRecord';
export type { SearchResult } from './search/buildSearchResult';
export type { TextSegment } from './search/buildSegments';
export { maskNotes } from './search/maskNotes';
export { MAX_QUERY_LENGTH } from './search/parseQuery';
export { DEFAULT_SEARCH_LIMIT, type SearchResults } from './search/searchRepository';
export * from './snapshot';
export type { Vault } from './Vault';
export { VaultOpenError, type VaultOpenErrorCode } from './VaultOpenError';
