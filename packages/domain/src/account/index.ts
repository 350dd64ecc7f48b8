export * from './problems';
export * from './user';
