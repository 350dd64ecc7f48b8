export * from './accept';
export * from './entities';
export * from './history-queries';
export * from './issues';
export * from './ledger';
export * from './protocol';
