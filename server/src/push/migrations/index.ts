import { PushOutbox1790000000130 } from './1790000000130-push-outbox';

export const pushMigrations = [PushOutbox1790000000130];
