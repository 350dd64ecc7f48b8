import {
  adherenceByMedicine,
  adherenceOf,
  CARE_ADHERENCE_DAYS,
  DAY,
  dosesIn,
  dosesToday,
  isLowAdherence,
  isMedicineDose,
  localDateOf,
  scheduleOfMedicine,
  type DoseSource,
  type PatientOverview,
  type Zone,
} from '@daykeel/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Panel';
import { Pill } from '../../../../components/Pill';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { dotted } from '../../../../i18n/medicine-text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { useNow } from '../../../../services/use-now';
import { DoseRecordRow } from '../../../medicines/components/DoseRecordRow';
import { ScheduleRow } from '../../../medicines/components/ScheduleRow';
import { useTriageText } from '../../hooks/use-triage-text';
import { AdherencePanel } from './AdherencePanel';

/** The day's doses, adherence and medicines, read-only. */
export function DoseSections({ overview, zone }: { overview: PatientOverview; zone: Zone }) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const text = useTriageText();
  const today = localDateOf(useNow(), zone);
  const [days, setDays] = useState<number>(CARE_ADHERENCE_DAYS[0]);
  const { medicines, schedules, answers, link } = overview;
  // A saved copy is judged as of its own time: doses since then are unknown, not missed.
  const asOf = Date.parse(overview.asOf);
  const date = localDateOf(asOf, zone);

  const { ofDay, ofPeriod } = useMemo(() => {
    const source: DoseSource = { medicines, schedules, zone, answers: () => answers };
    return {
      ofDay: dosesToday(source, asOf).filter(isMedicineDose),
      ofPeriod: dosesIn(source, { from: asOf + 1 - days * DAY, to: asOf + 1 }, asOf),
    };
  }, [medicines, schedules, answers, zone, asOf, days]);
  const byMedicine = adherenceByMedicine(ofPeriod);
  const current = medicines
    .filter(({ active }) => active)
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <>
      {ofDay.length > 0 && (
        <>
          <SectionTitle
            title={
              date === today
                ? t('doses.today')
                : t('doses.on', { date: format.date(date, 'medium') })
            }
          />
          <RowGroup>
            {ofDay.map(dose => (
              <DoseRecordRow
                key={dose.key}
                dose={dose}
                title={dotted(format.timeAt(dose.dueAt, zone), dose.name)}
                zone={zone}
                now={asOf}
              />
            ))}
          </RowGroup>
          {ofDay.some(dose => dose.status === 'missed') && (
            <Text variant="caption" color="quiet">
              {t('doses.mayBeOffline')}
            </Text>
          )}
        </>
      )}

      <SectionTitle title={t('medicines.title')} />
      {medicines.length > 0 && (
        <AdherencePanel adherence={adherenceOf(ofPeriod)} days={days} onDays={setDays} />
      )}
      {current.length === 0 ? (
        <Text color="quiet">{t('medicines.none')}</Text>
      ) : (
        <RowGroup>
          {current.map(medicine => {
            const adherence = byMedicine.get(medicine.id);
            const label = adherence && text.adherence(adherence);
            return (
              <ScheduleRow
                key={medicine.id}
                patientId={link.patientId}
                medicine={medicine}
                schedule={scheduleOfMedicine(schedules, medicine.id)}
                today={date}
              >
                {label && (
                  <Pill label={label} tone={isLowAdherence(adherence) ? 'danger' : 'good'} />
                )}
              </ScheduleRow>
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
