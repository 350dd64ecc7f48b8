import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { Public } from '../auth/caller';

@Controller('health')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Get()
  @Public()
  @SkipThrottle()
  async check() {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
