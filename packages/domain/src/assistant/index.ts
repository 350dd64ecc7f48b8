export * from './chat';
export * from './record-answers';
export * from './urgent/urgency';
