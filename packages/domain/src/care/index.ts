export * from './care-link';
export * from './link-code';
export * from './note';
export * from './problems';
export * from './push';
