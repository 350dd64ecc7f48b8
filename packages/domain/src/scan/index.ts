export * from './scan';
export * from './scan-entry';
