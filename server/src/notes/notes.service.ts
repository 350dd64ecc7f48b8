import { newId, type NewNote, type Note, type NotePage } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Repository } from 'typeorm';
import type { Caller } from '../auth/caller';
import { Clock } from '../common/clock';
import { notFound } from '../common/refusal';
import { CareLinkEntity } from '../links/care-link.entity';
import { LinksService } from '../links/links.service';
import { LiveEvents } from '../push/live-events';
import { PushGateway } from '../push/push-gateway';
import { NoteEntity, toNote } from './note.entity';

interface NoteFilter {
  patientId?: string;
  /** The id of the last note of the page before. */
  cursor?: string;
  limit: number;
}

@Injectable()
export class NotesService {
  constructor(
    @InjectRepository(NoteEntity) private readonly notes: Repository<NoteEntity>,
    private readonly links: LinksService,
    private readonly push: PushGateway,
    private readonly live: LiveEvents,
    private readonly clock: Clock,
  ) {}

  /** Sending the same id again returns the first note and pushes nothing. */
  async send(author: Caller, { id = newId(), ...content }: NewNote): Promise<Note> {
    await this.links.find(author, { patientId: content.patientId });
    const note = { ...content, id, authorId: author.id, sentAt: new Date(this.clock.now()) };
    await this.notes.manager.transaction(async manager => {
      const insert = manager.createQueryBuilder().insert().into(NoteEntity).values(note);
      const { raw: added } = await insert.orIgnore().returning('id').execute();
      if (added.length === 0) return;
      await this.push.send(note.patientId, { kind: 'note', noteId: id }, manager);
      await this.signalChange(note, manager);
    });
    return this.find(author, id);
  }

  async list(caller: Caller, { patientId, cursor, limit }: NoteFilter): Promise<NotePage> {
    const query = this.visibleTo(caller).orderBy({ 'note.sentAt': 'DESC', 'note.id': 'DESC' });
    if (patientId) query.andWhere({ patientId });
    if (cursor) {
      const last =
        'SELECT sent_at, id FROM notes WHERE id = :cursor AND :me IN (patient_id, author_id)';
      query.andWhere(`(note.sent_at, note.id) < (${last})`, { cursor, me: caller.id });
    }
    const found = await query.limit(limit + 1).getMany();
    const items = found.slice(0, limit).map(toNote);
    return { items, nextCursor: found.length > limit ? items.at(-1)!.id : null };
  }

  /** `readAt` is for a note that was read offline. The first report stands. */
  async markRead(patient: Caller, id: string, readAt?: string): Promise<Note> {
    const note = await this.find(patient, id);
    const claimed = Math.min(readAt ? Date.parse(readAt) : Infinity, this.clock.now());
    const at = new Date(Math.max(claimed, Date.parse(note.sentAt)));
    await this.notes.update({ id, readAt: IsNull() }, { readAt: at });
    await this.signalChange(note);
    return this.find(patient, id);
  }

  private async find(caller: Caller, id: string): Promise<Note> {
    const note = await this.visibleTo(caller).andWhere({ id }).getOne();
    if (!note) throw notFound();
    return toNote(note);
  }

  /** A patient keeps every note. A member sees their own, to those they are still linked to. */
  private visibleTo({ id, role }: Caller) {
    const query = this.notes
      .createQueryBuilder('note')
      .innerJoinAndSelect('note.patient', 'patient')
      .innerJoinAndSelect('note.author', 'author');
    if (role === 'patient') return query.where({ patientId: id });
    const linked =
      'link.patientId = note.patientId AND link.memberId = note.authorId AND link.active';
    return query.innerJoin(CareLinkEntity, 'link', linked).where({ authorId: id });
  }

  private signalChange(
    { patientId, authorId }: Pick<Note, 'patientId' | 'authorId'>,
    manager = this.notes.manager,
  ) {
    const event = { kind: 'changed', topic: 'notes', patientId } as const;
    return this.live.publish([patientId, authorId], event, { manager });
  }
}
