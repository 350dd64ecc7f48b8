import { localDateOf, type LocalDate } from '@daykeel/domain';
import { usePatientZone } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';

/** The patient's date, which turns over at their midnight. */
export const useToday = (): LocalDate => localDateOf(useNow(), usePatientZone());
