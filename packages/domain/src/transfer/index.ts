export * from './export-query';
export * from './file-reader';
export * from './header';
export * from './import-api';
export * from './problems';
export { createEntryReader } from './row-entries';
export * from './spreadsheet-text';
export * from './survey';
