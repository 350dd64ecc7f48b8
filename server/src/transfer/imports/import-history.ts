import { DAY, SECOND, type FileImport, type ImportResult } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, LessThan, Not, Repository, type EntityManager } from 'typeorm';
import { Clock } from '../../common/clock';
import { notFound, Refusal } from '../../common/refusal';
import { CleanUp } from '../../jobs/clean-up';
import { ImportEntity, toFileImport, type ImportKey } from './import.entity';

const MAX_LISTED = 50;
const PROGRESS_EVERY = SECOND / 2;

/** Takes how far the work is, from 0 to 1. */
export type ProgressListener = (share: number) => Promise<void>;

/** The imports that are running, where any copy of the server can see them, and those that are done. */
@Injectable()
export class ImportHistory {
  constructor(
    @InjectRepository(ImportEntity) private readonly imports: Repository<ImportEntity>,
    private readonly clock: Clock,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(now =>
      imports.delete({ added: IsNull(), startedAt: LessThan(new Date(now.getTime() - DAY)) }),
    );
  }

  /** Lists the import while `work` runs, and afterwards only if it was `finish`ed. */
  async track<T>(key: ImportKey, work: (onProgress: ProgressListener) => Promise<T>): Promise<T> {
    const started = await this.imports.query<unknown[]>(
      `INSERT INTO imports (patient_id, id, started_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      [key.patientId, key.id, new Date(this.clock.now())],
    );
    if (started.length === 0) throw new Refusal(409, 'conflict', 'Another import has this id');

    let nextNoteAt = 0;
    try {
      return await work(async share => {
        if (this.clock.now() < nextNoteAt) return;
        nextNoteAt = this.clock.now() + PROGRESS_EVERY;
        await this.imports.update(key, { progress: Math.floor(share * 100) / 100 });
      });
    } finally {
      await this.imports.delete({ ...key, added: IsNull() });
    }
  }

  async finish(manager: EntityManager, key: ImportKey, { added, found }: ImportResult) {
    await manager.update(ImportEntity, key, {
      added,
      progress: 1,
      types: found.map(({ type }) => type),
    });
  }

  async forget(manager: EntityManager, key: ImportKey) {
    const { affected } = await manager.delete(ImportEntity, { ...key, added: Not(IsNull()) });
    if (!affected) throw notFound();
  }

  async find(key: ImportKey): Promise<FileImport> {
    const found = await this.imports.findOneBy(key);
    if (!found) throw notFound();
    return toFileImport(found);
  }

  async finished(patientId: string): Promise<FileImport[]> {
    const found = await this.imports.find({
      where: { patientId, added: Not(IsNull()) },
      order: { startedAt: 'DESC' },
      take: MAX_LISTED,
    });
    return found.map(toFileImport);
  }
}
