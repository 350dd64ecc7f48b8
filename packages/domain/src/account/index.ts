export * from './problems';
export * from './sign-in';
export * from './user';
