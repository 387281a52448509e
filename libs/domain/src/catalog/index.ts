export * from './categories';
export * from './IconName';
export * from './recordTypes';
export * from './searchRecordTypes';
export * from './suggestRecordTypes';
export * from './types';
