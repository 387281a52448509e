export * from './document';
export * from './historyEvent';
export * from './primitives';
export * from './profile';
export * from './record';
export * from './reminder';
export * from './settings';
