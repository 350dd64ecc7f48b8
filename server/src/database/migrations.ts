import { Users1790000000002 } from '../account/migrations/1790000000002-users';
import { Sessions1790000000003 } from '../auth/migrations/1790000000003-sessions';
import { DrugRelease1790000000150 } from '../drugs/migrations/1790000000150-drug-release';
import { RateLimits1790000000001 } from '../limits/migrations/1790000000001-rate-limits';
import { CareLinks1790000000110 } from '../links/migrations/1790000000110-care-links';
import { Notes1790000000120 } from '../notes/migrations/1790000000120-notes';
import { Photos1790000000006 } from '../photos/migrations/1790000000006-photos';
import { PushOutbox1790000000130 } from '../push/migrations/1790000000130-push-outbox';
import { Records1790000000004 } from '../records/migrations/1790000000004-records';
import { LatestReadingDays1790000000900 } from '../records/migrations/1790000000900-latest-reading-days';
import { TriageDigests1790000000140 } from '../roster/migrations/1790000000140-triage-digests';
import { Clamps1790000000005 } from '../sync/migrations/1790000000005-clamps';
import { Imports1790000000170 } from '../transfer/migrations/1790000000170-imports';
import { Wearables1790000000160 } from '../wearables/migrations/1790000000160-wearables';

/** TypeORM runs them in the order of the timestamps that end their names. */
export const migrations = [
  RateLimits1790000000001,
  Users1790000000002,
  Sessions1790000000003,
  Records1790000000004,
  Clamps1790000000005,
  Photos1790000000006,
  CareLinks1790000000110,
  Notes1790000000120,
  PushOutbox1790000000130,
  TriageDigests1790000000140,
  DrugRelease1790000000150,
  Wearables1790000000160,
  Imports1790000000170,
  LatestReadingDays1790000000900,
];
