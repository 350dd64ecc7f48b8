export * from './defaults';
export * from './formats';
