import { Users1790000000002 } from '../account/migrations/1790000000002-users';
import { Sessions1790000000003 } from '../auth/migrations/1790000000003-sessions';
import { drugsMigrations } from '../drugs/migrations';
import { RateLimits1790000000001 } from '../limits/migrations/1790000000001-rate-limits';
import { linksMigrations } from '../links/migrations';
import { notesMigrations } from '../notes/migrations';
import { pushMigrations } from '../push/migrations';
import { rosterMigrations } from '../roster/migrations';
import { transferMigrations } from '../transfer/migrations';
import { wearablesMigrations } from '../wearables/migrations';

/** TypeORM runs them in the order of the timestamps that end their names. */
export const migrations = [
  RateLimits1790000000001,
  Users1790000000002,
  Sessions1790000000003,
  ...drugsMigrations,
  ...linksMigrations,
  ...rosterMigrations,
  ...notesMigrations,
  ...pushMigrations,
  ...wearablesMigrations,
  ...transferMigrations,
];
