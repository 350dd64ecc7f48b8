import { Users1790000000002 } from '../account/migrations/1790000000002-users';
import { Sessions1790000000003 } from '../auth/migrations/1790000000003-sessions';
import { drugsMigrations } from '../drugs/migrations';
import { RateLimits1790000000001 } from '../limits/migrations/1790000000001-rate-limits';
import { linksMigrations } from '../links/migrations';
import { notesMigrations } from '../notes/migrations';
import { Photos1790000000006 } from '../photos/migrations/1790000000006-photos';
import { pushMigrations } from '../push/migrations';
import { Records1790000000004 } from '../records/migrations/1790000000004-records';
import { LatestReadingDays1790000000900 } from '../records/migrations/1790000000900-latest-reading-days';
import { rosterMigrations } from '../roster/migrations';
import { Clamps1790000000005 } from '../sync/migrations/1790000000005-clamps';
import { transferMigrations } from '../transfer/migrations';
import { wearablesMigrations } from '../wearables/migrations';

/** TypeORM runs them in the order of the timestamps that end their names. */
export const migrations = [
  RateLimits1790000000001,
  Users1790000000002,
  Sessions1790000000003,
  Records1790000000004,
  Clamps1790000000005,
  Photos1790000000006,
  ...drugsMigrations,
  ...linksMigrations,
  ...rosterMigrations,
  ...notesMigrations,
  ...pushMigrations,
  ...wearablesMigrations,
  ...transferMigrations,
  LatestReadingDays1790000000900,
];
