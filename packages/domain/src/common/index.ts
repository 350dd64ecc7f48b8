export * from './api-error';
export * from './fields';
export * from './ids';
export * from './problems';
export * from './typed-number';
