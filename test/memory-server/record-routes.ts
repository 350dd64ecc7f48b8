import {
  acceptChanges,
  checkChange,
  newId,
  occurrencesQuerySchema,
  readingsCursorAfter,
  readingsQuerySchema,
  syncEnvelopeSchema,
  toIso,
  withoutRepeats,
  type SyncResponse,
} from '@daykeel/domain';
import { HistoryService } from '../../server/src/records/history.service';
import { firstStay } from '../../server/src/records/record-lists';
import type { PatientLog } from './patient-log';
import { requireSide, type Call, type Routes, type State } from './state';

function noteZone(log: PatientLog, deviceId: string, timeZone: string, now: string) {
  const before = log.deviceZones.get(deviceId);
  log.deviceZones.set(deviceId, timeZone);
  if (!before || before === timeZone) return;
  const hasTimeline = log.ledger().all('zone_change').length > 0;
  const stays = [...(hasTimeline ? [] : [firstStay(log.firstZone!)]), { timeZone, since: now }];
  log.write(
    stays.map(stay => ({
      entity: 'zone_change',
      record: { id: newId(), updatedAt: now, ...stay },
    })),
  );
}

export function recordRoutes(state: State): Routes {
  /** The real service, reading from the log instead of PostgreSQL. */
  function historyFor({ user, params }: Call) {
    const log = state.logSeenBy(user, params.id);
    const records = {
      listedOf: async entity => log.ledger().all(entity),
      doseSourceOf: async () => log.doseSource(),
      zoneOf: async () => log.doseSource().zone,
    };
    const page = async (_patientId, { types, span, limit, after }) =>
      log
        .readings()
        .filter(({ type }) => types.includes(type))
        .filter(({ takenAt }) => Date.parse(takenAt) >= span.from && Date.parse(takenAt) < span.to)
        .filter(reading => !after || readingsCursorAfter(reading) > readingsCursorAfter(after))
        .slice(0, limit)
        .map(reading => ({ ...reading, body: JSON.stringify(reading) }));
    return new HistoryService(state.clock, records as never, { page } as never);
  }

  return {
    'POST /sync'({ user, body }): SyncResponse {
      requireSide(user, 'patient');
      const { deviceId, timeZone, cursor, changes } = syncEnvelopeSchema.parse(body);
      const [log, now] = [state.logOf(user.id), state.clock.now()];
      log.firstZone ??= timeZone;
      log.lastSyncAt = toIso(now);

      const [ledger, seqBefore] = [log.ledger(), log.seq];
      const checked = changes.map(change => checkChange(change, user.id, now));
      const { results, corrections, clamps } = acceptChanges(ledger, checked, now, log.clamps);
      log.clamps = new Map([...log.clamps, ...clamps]);
      log.write(ledger.written(), deviceId);
      noteZone(log, deviceId, timeZone, toIso(now));

      const isNew = row => row.seq > Number(cursor) && row.deviceId !== deviceId;
      const pulled = log
        .rows()
        .filter(row => isNew(row) || (!cursor && row.seq <= seqBefore))
        .map(({ entry: { entity, record } }) => ({ entity, record }));
      return {
        results,
        changes: withoutRepeats([...corrections, ...pulled]),
        cursor: String(log.seq),
        hasMore: false,
        serverTime: toIso(now),
      };
    },

    async 'GET /patients/:id/readings'(call) {
      const history = historyFor(call);
      const query = readingsQuerySchema.parse(call.query);
      return JSON.parse(await history.readingsJson(call.params.id, query));
    },

    async 'GET /patients/:id/occurrences'(call) {
      const history = historyFor(call);
      const query = occurrencesQuerySchema.parse(call.query);
      return { items: await history.occurrences(call.params.id, query) };
    },
  };
}
