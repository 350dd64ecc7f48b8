import { useMemo } from 'react';
import { createMedicineText, type MedicineText } from '../i18n/medicine-text';
import { useWording } from '../i18n/WordingProvider';

export function useMedicineText(): MedicineText {
  const wording = useWording();
  return useMemo(() => createMedicineText(wording), [wording]);
}
