export * from './catalog';
export * from './dates/calendar';
export * from './dates/formatting';
export * from './entities';
export * from './profiles/presentation';
export * from './records';
export * from './text/foldText';
export * from './text/phrases';
