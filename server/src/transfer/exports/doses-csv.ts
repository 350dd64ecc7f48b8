import {
  isMedicineDose,
  localDateOf,
  localTimeOf,
  type Dose,
  type DoseOutcome,
} from '@daykeel/domain';
import type { Reader } from '../reader';
import { csvOf, type Cell } from './csv';
import type { OpenRecord } from './record-pages';
import { wallClockOf } from './wall-clock';

const COLUMNS = [
  'date',
  'time',
  'medicine',
  'strength',
  'dose',
  'status',
  'takenAt',
  'remark',
  'zone',
] as const;

export function doseRemark({ asNeeded, answer }: Dose, { t }: Reader): string | undefined {
  if (asNeeded) return t('doseRemarks.asNeeded');
  return answer?.skipReason || (answer?.lateRecorded ? t('doseRemarks.late') : undefined);
}

export const doseOutcomeText = ({ status }: Dose, { t }: Reader) =>
  t(`outcomes.${status as DoseOutcome}`);

export function dosesCsv({ doses, zone }: OpenRecord, reader: Reader) {
  function rowOf(dose: Dose): Cell[] {
    const { dueAt, actedAt, amount, status } = dose;
    const wasTaken = status === 'taken' && actedAt !== null;
    return [
      localDateOf(dueAt, zone),
      localTimeOf(dueAt, zone),
      dose.name,
      dose.strength,
      amount && reader.amount(amount, dose.unit),
      doseOutcomeText(dose, reader),
      wasTaken ? `${localDateOf(actedAt, zone)} ${localTimeOf(actedAt, zone)}` : null,
      doseRemark(dose, reader),
      `UTC${wallClockOf(dueAt, zone).offset}`,
    ];
  }

  const header = COLUMNS.map(column => reader.t(`columns.${column}`));
  return csvOf(reader.locale, header, doses(), page => page.filter(isMedicineDose).map(rowOf));
}
