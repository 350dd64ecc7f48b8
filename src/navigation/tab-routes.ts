import type { LocalDate, PeriodLength, ReadingType } from '@daykeel/domain';
import { useRoute, type RouteProp } from '@react-navigation/native';

export type TabRoutes = {
  Today: undefined;
  Medicines: undefined;
  Charts: { type?: ReadingType; length?: PeriodLength; date?: LocalDate } | undefined;
  CareTeam: undefined;
  Assistant: undefined;
  Roster: undefined;
  SentNotes: undefined;
  CareSettings: undefined;
};

export const useTabParams = <Name extends keyof TabRoutes>() =>
  useRoute<RouteProp<TabRoutes, Name>>().params;
