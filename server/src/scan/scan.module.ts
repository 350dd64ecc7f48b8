import { Module, type OnApplicationShutdown } from '@nestjs/common';
import { ServerPorts } from '../ports';
import { ScanController } from './scan.controller';

@Module({ controllers: [ScanController] })
export class ScanModule implements OnApplicationShutdown {
  constructor(private readonly ports: ServerPorts) {}

  onApplicationShutdown() {
    this.ports.photoReader.close();
  }
}
