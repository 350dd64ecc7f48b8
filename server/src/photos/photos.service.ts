import { DAY } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import sharp from 'sharp';
import { LessThan, Repository } from 'typeorm';
import { Clock } from '../common/clock';
import { notFound, Refusal } from '../common/refusal';
import { CleanUp } from '../jobs/clean-up';
import { PhotoEntity } from './photo.entity';

const LONGEST_SIDE = 1600;
const MAX_PIXELS = 50_000_000;

/** Long enough for the record that shows a photo to arrive, or for an Undo to bring it back. */
const KEPT_UNUSED = 30 * DAY;

// No photo is opened twice, so a cache would only hold memory.
sharp.cache(false);

/** Upright, no larger than a screen needs, and without metadata such as where it was taken. */
async function cleanJpeg(upload: Buffer) {
  const image = sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' });
  const { format } = await image.metadata();
  if (format !== 'jpeg' && format !== 'png') throw new Error(`Not a photo but ${format}`);
  return image
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

@Injectable()
export class PhotosService {
  constructor(
    @InjectRepository(PhotoEntity) private readonly photos: Repository<PhotoEntity>,
    private readonly clock: Clock,
    cleanUp: CleanUp,
  ) {
    cleanUp.add(now => this.removeUnused(now));
  }

  async save(patientId: string, id: string, upload: Buffer) {
    const jpeg = await cleanJpeg(upload).catch(() => {
      throw new Refusal(422, 'unreadable_photo', 'Send a JPEG or PNG of up to 50 megapixels');
    });
    const lastUsedAt = new Date(this.clock.now());
    await this.photos.upsert({ patientId, id, jpeg, lastUsedAt }, ['patientId', 'id']);
  }

  async load(patientId: string, id: string): Promise<Buffer> {
    const photo = await this.photos.findOneBy({ patientId, id });
    if (!photo) throw notFound();
    return photo.jpeg;
  }

  private async removeUnused(now: Date) {
    const ago = (duration: number) => new Date(now.getTime() - duration);
    await this.photos.query(
      `UPDATE photos SET last_used_at = $1 WHERE last_used_at < $2 AND EXISTS (
         SELECT FROM records
         WHERE patient_id = photos.patient_id AND photo_uri = 'photo:' || photos.id)`,
      [now, ago(DAY)],
    );
    await this.photos.delete({ lastUsedAt: LessThan(ago(KEPT_UNUSED)) });
  }
}
