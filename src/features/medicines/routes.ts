import type { ScreenTable } from '../../navigation/screen-types';
import { MedicineDetailScreen } from './screens/MedicineDetailScreen';
import { MedicineEditorScreen } from './screens/MedicineEditorScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export type MedicinesRoutes = {
  MedicineEditor: { medicineId?: string } | undefined;
  MedicineDetail: { medicineId: string };
  TaskEditor: { scheduleId?: string } | undefined;
};

export const medicinesScreens: ScreenTable<MedicinesRoutes> = {
  MedicineEditor: MedicineEditorScreen,
  MedicineDetail: MedicineDetailScreen,
  TaskEditor: TaskEditorScreen,
};
