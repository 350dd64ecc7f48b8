import { localDateOf, type LocalDate } from '@daykeel/domain';
import { usePatientZone } from './records/use-records';
import { useNow } from './use-now';

/** The patient's date, which turns over at their midnight. */
export const useToday = (): LocalDate => localDateOf(useNow(), usePatientZone());
