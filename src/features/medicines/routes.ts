import type { ScreenTable } from '../../navigation/screen-types';

export type MedicinesRoutes = {
  MedicineEditor: { medicineId?: string } | undefined;
  MedicineDetail: { medicineId: string };
  TaskEditor: { scheduleId?: string } | undefined;
};

export const medicinesScreens: ScreenTable<MedicinesRoutes> = {};
