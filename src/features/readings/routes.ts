import type { ReadingType } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';
import type { ReadingAddress } from './reading-lookup';
import { EditReadingScreen } from './screens/EditReadingScreen';
import { LogReadingScreen } from './screens/LogReadingScreen';
import { ReadingDetailScreen } from './screens/ReadingDetailScreen';
import { ReadingHistoryScreen } from './screens/ReadingHistoryScreen';

export type ReadingsRoutes = {
  LogReading: { type?: ReadingType } | undefined;
  ReadingHistory: { type?: ReadingType } | undefined;
  ReadingDetail: ReadingAddress;
  EditReading: ReadingAddress;
};

export const readingsScreens: ScreenTable<ReadingsRoutes> = {
  LogReading: LogReadingScreen,
  ReadingHistory: ReadingHistoryScreen,
  ReadingDetail: ReadingDetailScreen,
  EditReading: EditReadingScreen,
};
