import { dosesIn, isMedicineDose, type Dose } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Panel';
import { Sheet } from '../../../../components/Sheet';
import { dotted } from '../../../../i18n/medicine-text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { useDoseSource } from '../../../../services/doses/use-doses';
import { useNow } from '../../../../services/use-now';
import { DoseRecordRow } from '../DoseRecordRow';
import { MedicinePhoto } from '../MedicinePhoto';
import { DoseMenu, type DoseStep } from './DoseMenu';
import { SkipReasonForm } from './SkipReasonForm';
import { TakenTimeForm } from './TakenTimeForm';

export interface DoseSheetProps {
  dose: Dose;
  /** Opens on this step in place of the menu. */
  step?: DoseStep;
  /** It was opened on the medicine's own page. */
  fromHistory?: boolean;
  onClose(): void;
}

/** Everything that can be done with one dose. Its steps share a sheet, as iOS shows one at a time. */
export function DoseSheet({ dose: opened, step: firstStep, fromHistory, onClose }: DoseSheetProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const source = useDoseSource();
  const now = useNow();
  const { zone } = source;
  // It may have been answered since, here or on another device.
  const dose =
    dosesIn(source, { from: opened.dueAt, to: opened.dueAt + 1 }, now).find(
      ({ key }) => key === opened.key,
    ) ?? opened;
  const [step, setStep] = useState(firstStep);
  const titles = {
    time: t(isMedicineDose(dose) ? 'dose.whenTaken' : 'dose.whenDone'),
    reason: t(dose.status === 'skipped' ? 'dose.addReason' : 'dose.skipWithReason'),
  };
  return (
    <Sheet title={step ? titles[step] : dose.name} onClose={onClose}>
      {!step && !fromHistory && dose.medicine && <MedicinePhoto medicine={dose.medicine} />}
      <RowGroup>
        <DoseRecordRow
          dose={dose}
          title={dotted(step && dose.name, format.moment(dose.dueAt, zone, now))}
          zone={zone}
          now={now}
        />
      </RowGroup>
      {!step && (
        <DoseMenu dose={dose} linksToMedicine={!fromHistory} onStep={setStep} onDone={onClose} />
      )}
      {step === 'time' && <TakenTimeForm dose={dose} onDone={onClose} />}
      {step === 'reason' && <SkipReasonForm dose={dose} onDone={onClose} />}
    </Sheet>
  );
}
