export * from './createFieldValuesSchema';
export * from './expiry';
export * from './fieldValues';
export * from './getDialableNumber';
export * from './listRecordChanges';
export { parseNumberInput } from './parseNumberInput';
export * from './recordStatus';
export * from './recordSummary';
