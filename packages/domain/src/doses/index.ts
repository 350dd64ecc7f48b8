export * from './medicine';
export * from './occurrence';
export * from './problems';
export * from './schedule';
export * from './stock-change';
