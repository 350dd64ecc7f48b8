import type { ReadingType } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';

export type ReadingsRoutes = {
  LogReading: { type?: ReadingType } | undefined;
  ReadingHistory: { type?: ReadingType } | undefined;
  ReadingDetail: { type: ReadingType; takenAt: number; id?: string };
};

export const readingsScreens: ScreenTable<ReadingsRoutes> = {};
