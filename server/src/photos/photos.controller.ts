import { DAY } from '@daykeel/domain';
import { Controller, Get, HttpCode, Put, StreamableFile } from '@nestjs/common';
import { Throttle } from '@nestjs/throttler';
import { Roles } from '../auth/caller';
import { IdParam, Upload } from '../common/params';
import { PhotosService } from './photos.service';

const MAX_BYTES = 10 * 1024 * 1024;

@Controller('patients/:id/photos/:photoId')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Put()
  @Roles('patient')
  @Throttle({ default: { limit: 1000, ttl: DAY } })
  @HttpCode(204)
  save(
    @IdParam() patientId: string,
    @IdParam('photoId') photoId: string,
    @Upload(MAX_BYTES) upload: Buffer,
  ) {
    return this.photos.save(patientId, photoId, upload);
  }

  @Get()
  async load(@IdParam() patientId: string, @IdParam('photoId') photoId: string) {
    return new StreamableFile(await this.photos.load(patientId, photoId), { type: 'image/jpeg' });
  }
}
