import { Global, Module } from '@nestjs/common';
import { HistoryController } from './history.controller';
import { HistoryService } from './history.service';
import { ReadingQueries } from './reading-queries';
import { RecordEvents } from './record-events';
import { RecordQueries } from './record-queries';
import { RecordWriter } from './record-writer';

const shared = [RecordWriter, RecordEvents, RecordQueries, ReadingQueries];

@Global()
@Module({
  controllers: [HistoryController],
  providers: [HistoryService, ...shared],
  exports: shared,
})
export class RecordsModule {}
