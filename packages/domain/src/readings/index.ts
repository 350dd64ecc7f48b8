export * from './problems';
export * from './reading';
export * from './safe-range';
export * from './series';
