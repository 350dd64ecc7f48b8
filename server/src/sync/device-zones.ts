import { newId, toIso, type ZoneStay } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import type { ChangeCounter } from '../records/change-counter';
import { firstStay } from '../records/record-lists';
import { RecordWriter } from '../records/record-writer';

const REMEMBERED_DEVICES = 12;

/** Keeps the timeline of zones for clients that only report theirs, and write no `zone_change`. */
@Injectable()
export class DeviceZones {
  constructor(
    private readonly clock: Clock,
    private readonly writer: RecordWriter,
  ) {}

  /** Only a device whose own zone has changed moves the patient; one left at home does not. */
  async note(manager: EntityManager, counter: ChangeCounter, device: string, timeZone: string) {
    const zones = new Map(counter.deviceZones);
    const before = zones.get(device);
    if (before === timeZone) return;

    zones.delete(device);
    await manager.query('UPDATE change_counters SET device_zones = $2 WHERE patient_id = $1', [
      counter.patientId,
      JSON.stringify([...zones, [device, timeZone]].slice(-REMEMBERED_DEVICES)),
    ]);
    if (before) await this.move(manager, counter, timeZone);
  }

  private async move(manager: EntityManager, counter: ChangeCounter, timeZone: string) {
    const [latest] = await manager.query<{ stay: ZoneStay }[]>(
      `SELECT body::json AS stay FROM records WHERE patient_id = $1 AND kind = 'zone_change'
       ORDER BY body::json ->> 'since' DESC LIMIT 1`,
      [counter.patientId],
    );
    if (latest?.stay.timeZone === timeZone) return;

    const arrival = { timeZone, since: toIso(this.clock.now()) };
    const stays = latest ? [arrival] : [firstStay(counter.firstZone), arrival];
    await this.writer.writeUnderLock(
      manager,
      counter,
      stays.map(stay => ({ entity: 'zone_change', record: { id: newId(), ...stay } })),
    );
  }
}
