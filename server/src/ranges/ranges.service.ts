import { derivedId, type RangeLimits, type ReadingType, type SafeRange } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AccountDeletion } from '../account/account-deletion';
import type { Caller } from '../auth/caller';
import { notFound } from '../common/refusal';
import { RecordQueries } from '../records/record-queries';
import { RecordWriter, type ServerEdit } from '../records/record-writer';

type RangeEdit = Extract<ServerEdit, { entity: 'safe_range' }>['record'];

/** A patient has one range of each type, so the latest to be set wins. */
const rangeId = (patientId: string, type: ReadingType) => derivedId('safe_range', patientId, type);

/** Ranges are among the patient's synced records. Flags are worked out from them, never stored. */
@Injectable()
export class RangesService {
  constructor(
    private readonly database: DataSource,
    private readonly writer: RecordWriter,
    private readonly records: RecordQueries,
    deletion: AccountDeletion,
  ) {
    deletion.onDelete(async (manager, member) => {
      for (const { patientId, range } of await records.rangesSetBy(manager, member.id)) {
        await this.write(patientId, { ...range, setBy: null, setByName: null }, manager);
      }
    });
  }

  async set(
    member: Caller,
    patientId: string,
    type: ReadingType,
    limits: RangeLimits,
  ): Promise<SafeRange> {
    const id = rangeId(patientId, type);
    await this.write(patientId, {
      ...limits,
      id,
      type,
      setBy: member.id,
      setByName: member.displayName,
    });
    const saved = (await this.records.listedOf('safe_range', patientId)).find(
      range => range.id === id,
    );
    if (!saved) throw notFound();
    return { ...saved, patientId };
  }

  reset(patientId: string, type: ReadingType) {
    return this.write(patientId, { id: rangeId(patientId, type), deleted: true });
  }

  private async write(patientId: string, record: RangeEdit, manager = this.database.manager) {
    await this.writer.write(manager, patientId, [{ entity: 'safe_range', record }]);
  }
}
