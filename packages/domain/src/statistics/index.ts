export * from './goal';
export * from './period';
export * from './sleep';
export * from './steps';
