import {
  importedReadingId,
  isTakenInFuture,
  keepingNotes,
  measuresTheSame,
  readingSchema,
  toIso,
  type DeliveredReading,
  type Reading,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { loadEntries } from '../records/load-entries';
import { RecordQueries } from '../records/record-queries';
import { RecordWriter, type ServerEdit } from '../records/record-writer';
import { LinkStore } from './link-store';
import { pollWindow } from './poll-timing';
import type { WearableGateway } from './wearable-gateway';
import type { WearableLinkEntity } from './wearable-link.entity';

@Injectable()
export class WearableImport {
  constructor(
    private readonly store: LinkStore,
    private readonly records: RecordQueries,
    private readonly writer: RecordWriter,
    private readonly clock: Clock,
  ) {}

  /** The link's sync time moves only once everything is stored, so a failure loses nothing. */
  async run(gateway: WearableGateway, userId: string, link: WearableLinkEntity) {
    const { patientId, provider, types } = link;
    const began = new Date(this.clock.now());
    const { span, withHistory } = pollWindow(link, began.getTime());
    const zone = await this.records.zoneOf(patientId);
    let [stored, invalid] = [0, 0];

    for (const type of types) {
      for await (const delivery of gateway.readings({ userId, provider, type, span, zone })) {
        const valid = delivery.readings.flatMap(reading => this.checked(patientId, reading) ?? []);
        invalid += delivery.unreadable + delivery.readings.length - valid.length;
        const written = await this.store.withLink(link, async (current, manager) =>
          current.types.includes(type) ? this.write(manager, patientId, valid) : 'switchedOff',
        );
        if (written === undefined) return;
        if (written === 'switchedOff') break;
        stored += written;
      }
    }

    await this.store.withLink(link, async (current, manager) => {
      // A type that was switched on meanwhile still needs its history.
      const hasHistory = withHistory && current.types.every(type => types.includes(type));
      await this.store.update(manager, current, {
        lastSyncAt: began,
        invalid,
        ...(hasHistory && { historyReadAt: began }),
      });
      const isNews = stored > 0 || !link.lastSyncAt;
      if (isNews && current.status === 'connected')
        await this.store.announce(manager, current, 'connected');
    });
  }

  private checked(patientId: string, delivered: DeliveredReading) {
    const now = this.clock.now();
    const id = importedReadingId(patientId, delivered.externalId);
    const { data } = readingSchema.safeParse({ ...delivered, id, updatedAt: toIso(now) });
    return data && !isTakenInFuture(data.takenAt, now) ? data : undefined;
  }

  /** Counts the readings that were new or had changed. */
  private async write(manager: EntityManager, patientId: string, readings: Reading[]) {
    const unique = new Map(readings.map(reading => [reading.id, reading]));
    const refs = [...unique.keys()].map(id => ({ entity: 'reading' as const, id }));
    for (const { record } of await loadEntries(manager, patientId, [], refs)) {
      const delivered = unique.get(record.id);
      if (!delivered || !('takenAt' in record)) continue;
      // At the edge of a poll's window, a sensor's value lacks the neighbours that showed it to be one.
      const reading = record.sensor ? { ...delivered, sensor: true } : delivered;
      if (measuresTheSame(record, reading)) unique.delete(record.id);
      else unique.set(record.id, keepingNotes(reading, record));
    }
    const edits = [...unique.values()].map((record): ServerEdit => ({ entity: 'reading', record }));
    const outcomes = edits.length > 0 ? await this.writer.write(manager, patientId, edits) : [];
    return outcomes.filter(outcome => outcome !== 'kept').length;
  }
}
