export * from './entities';
export * from './issues';
export * from './protocol';
