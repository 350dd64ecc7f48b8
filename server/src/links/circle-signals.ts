import { Injectable } from '@nestjs/common';
import { AccountDeletion } from '../account/account-deletion';
import { audience, LiveEvents } from '../push/live-events';
import { RecordEvents } from '../records/record-events';

const CIRCLE = audience(
  'tell circle',
  `SELECT $1::uuid
   UNION ALL SELECT member_id FROM care_links WHERE patient_id = $1 AND active
   UNION ALL SELECT patient_id FROM care_links WHERE member_id = $1 AND active`,
);

/** Tells a person's own open apps, and those of everyone linked to them, to look again. */
@Injectable()
export class CircleSignals {
  constructor(live: LiveEvents, records: RecordEvents, deletion: AccountDeletion) {
    records.onCommitted(({ patientId, sessionId }) => {
      const event = { kind: 'changed', topic: 'records', patientId } as const;
      return live.publishTo(CIRCLE, patientId, event, { exceptSession: sessionId });
    });
    deletion.onDelete(async (manager, user) => {
      await manager.query(`DELETE FROM push_outbox WHERE payload->>'patientId' = $1`, [user.id]);
      await live.publishTo(CIRCLE, user.id, { kind: 'connected' }, { manager });
    });
  }
}
