export * from './planner';
export * from './reminder';
export * from './target';
