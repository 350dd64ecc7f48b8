export * from './calendar';
export * from './durations';
export * from './zone';
export * from './zone-timeline';
