import { lastTakenAt, MINUTE, type Dose, type DoseSource, type Instant } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAttempt } from '../../../components/Snackbar';
import { useMedicineText } from '../../../components/use-medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { useDoseActions } from '../../../services/doses/use-doses';
import { usePorts } from '../../../services/services-context';
import type { AsNeeded } from '../as-needed';
import { DoseRow } from './DoseRow';
import { LastTaken } from './LastTaken';
import { SubjectRow } from './SubjectRow';

/** Another press this soon is more likely a slip than a second dose. */
const ASKS_WITHIN = 5 * MINUTE;

function AsNeededRow({
  medicine,
  schedule,
  source,
  now,
}: AsNeeded & { source: DoseSource; now: Instant }) {
  const { t } = useTranslation(['today', 'medicines']);
  const { device } = usePorts();
  const { takeAsNeeded } = useDoseActions();
  const navigation = useStack();
  const format = useFormat();
  const text = useMedicineText();
  const attempt = useAttempt();
  const [asking, setAsking] = useState(false);
  const { id, name, strength, doseAmount, doseUnit } = medicine;
  const last = lastTakenAt(source, id, now);

  function take() {
    setAsking(false);
    if (attempt(() => takeAsNeeded(medicine, schedule)))
      device.announce(t('medicines:dose.takenNow', { name }));
  }

  return (
    <>
      <SubjectRow
        medicine={medicine}
        schedule={schedule}
        dosage={text.dosage({ strength, amount: doseAmount, unit: doseUnit })}
        footnote={<LastTaken at={last} zone={source.zone} now={now} />}
        onOpen={() => navigation.navigate('MedicineDetail', { medicineId: id })}
      >
        <ActionButton
          kind="tinted"
          label={t('take')}
          aria-label={t('spoken.takeAsNeeded', { what: text.spokenName(medicine) })}
          onPress={() => (last !== null && now - last < ASKS_WITHIN ? setAsking(true) : take())}
        />
      </SubjectRow>
      {asking && last !== null && (
        <ConfirmSheet
          title={t('asNeeded.again')}
          message={t('asNeeded.againMessage', { name, time: format.timeAt(last, source.zone) })}
          confirmLabel={t('asNeeded.againConfirm')}
          onConfirm={take}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface AsNeededCardProps {
  source: DoseSource;
  /** The medicines that can be taken now. */
  offered: AsNeeded[];
  /** The day's doses of them. */
  taken: Dose[];
  now: Instant;
}

/** Medicines without times. Doses are listed beneath them all, so that a new one moves no button. */
export function AsNeededCard({ source, offered, taken, now }: AsNeededCardProps) {
  const { t } = useTranslation('today');
  if (offered.length + taken.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('asNeeded.title')} />
      <RowGroup>
        {offered.map(item => (
          <AsNeededRow key={item.schedule.id} {...item} source={source} now={now} />
        ))}
        {taken.map(dose => (
          <DoseRow key={dose.key} dose={dose} zone={source.zone} now={now} />
        ))}
      </RowGroup>
    </>
  );
}
