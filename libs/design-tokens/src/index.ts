export * from './colors';
export * from './layout';
export * from './tints';
export * from './typography';
