export * from './connection';
export * from './echoes';
export * from './reimport';
export * from './wearables';
