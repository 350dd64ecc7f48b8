import { MINUTE, scanHintsSchema, type ScanResult } from '@daykeel/domain';
import { Controller, HttpCode, Post, Query } from '@nestjs/common';
import { Throttle } from '@nestjs/throttler';
import { createZodDto } from 'nestjs-zod';
import { Roles } from '../auth/caller';
import { Upload } from '../common/params';
import { Refusal } from '../common/refusal';
import { ServerPorts } from '../ports';
import { imageProblem } from './image-problem';
import type { ScanFailure } from './scan-outcome';

const MAX_BYTES = 10 * 2 ** 20;

const REFUSALS: Record<ScanFailure, [status: number, message: string]> = {
  not_an_image: [415, 'The file is not a whole JPEG, PNG or WebP image'],
  too_many_pixels: [413, 'The image is larger than 50 megapixels'],
  unreadable: [422, "Couldn't read the numbers, enter them manually."],
  reader_busy: [503, 'Too many photos are waiting to be read. Try again shortly'],
};

class ScanHintsDto extends createZodDto(scanHintsSchema) {}

@Controller('readings/scan')
export class ScanController {
  constructor(private readonly ports: ServerPorts) {}

  /** Reads the photo and keeps nothing: only the patient's confirmation saves a reading. */
  @Post()
  @HttpCode(200)
  @Roles('patient')
  @Throttle({ default: { limit: 600, ttl: MINUTE } })
  async scan(@Upload(MAX_BYTES) image: Buffer, @Query() hints: ScanHintsDto): Promise<ScanResult> {
    const outcome =
      (await imageProblem(image)) ?? (await this.ports.photoReader.read(image, hints));
    if (typeof outcome !== 'string') return outcome;
    const [status, message] = REFUSALS[outcome];
    throw new Refusal(status, outcome, message);
  }
}
