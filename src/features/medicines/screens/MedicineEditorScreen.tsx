import { findDuplicateMedicine, newId, scheduleOfMedicine, timingOf } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useLeaveGuard } from '../../../components/LeaveGuard';
import { RowGroup } from '../../../components/Panel';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useDoseActions, useDoseSource, useSupply } from '../../../services/doses/use-doses';
import { useAccount } from '../../../services/session/use-session';
import { useToday } from '../../../services/use-today';
import { DosageFields } from '../components/editor/DosageFields';
import { InstructionRow } from '../components/editor/InstructionRow';
import { NameFields } from '../components/editor/NameFields';
import { SupplyFields } from '../components/editor/SupplyFields';
import { DatesRow } from '../components/timing/DatesRow';
import { EditorPage } from '../components/timing/EditorPage';
import { TimingPanel } from '../components/timing/TimingPanel';
import { medicineFormSchema, medicineValues, type CheckedMedicine } from '../forms/medicine-form';
import { firstTiming } from '../forms/timing-draft';
import { typedAmount } from '../forms/timing-schema';
import { useTimingEditor } from '../hooks/use-timing-editor';

export function MedicineEditorScreen({ route, navigation }: ScreenProps<'MedicineEditor'>) {
  const { t } = useTranslation('medicines');
  const { photos } = useAccount();
  const { medicines, schedules } = useDoseSource();
  const actions = useDoseActions();
  const attempt = useAttempt();
  const snack = useSnack();
  const today = useToday();

  // Settled once, so that a second press of Save cannot add the medicine twice.
  const [id] = useState(() => route.params?.medicineId ?? newId());
  const medicine = medicines.find(candidate => candidate.id === id);
  const schedule = scheduleOfMedicine(schedules, id);
  const [isNew] = useState(!medicine?.active);
  const [countShown] = useState(useSupply(medicine)?.left);

  const form = useForm({
    resolver: zodResolver(medicineFormSchema),
    defaultValues: medicineValues(
      schedule ? timingOf(schedule) : firstTiming(today),
      medicine,
      countShown,
    ),
  });
  const { control, formState } = form;
  const guard = useLeaveGuard(formState.isDirty);
  const { part, timing } = useTimingEditor(
    useController({ control, name: 'timing' }).field,
    formState.isSubmitted,
  );
  const [name, rxcui, typedDose, doseUnit] = useWatch({
    control,
    name: ['name', 'rxcui', 'doseAmount', 'doseUnit'],
  });
  const doseAmount = typedAmount.safeParse(typedDose).data;
  const twin = findDuplicateMedicine(medicines, { id, name, rxcui });
  const [unconfirmed, setUnconfirmed] = useState<CheckedMedicine | null>(null);

  function save({ photo, supply, ...details }: CheckedMedicine) {
    setUnconfirmed(null);
    const saved = attempt(() =>
      actions.saveMedicine({
        ...details,
        id,
        photoUri: photo === null || typeof photo === 'string' ? photo : photos.add(photo),
        supply: supply && { refillAmount: supply.refillAmount, remindDays: supply.remindDays },
        supplyCount: supply?.count === countShown ? undefined : supply?.count,
      }),
    );
    if (!saved || !navigation.isFocused()) return;
    snack({ message: t('editor.saved', { name: details.name }) });
    guard.allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit(checked =>
    twin && isNew ? setUnconfirmed(checked) : save(checked),
  );

  return (
    <EditorPage
      title={t(isNew ? 'list.addMedicine' : 'editor.editTitle')}
      timing={timing}
      dose={doseAmount ? { doseAmount, doseUnit } : undefined}
      existing={schedule}
      saveLabel={t('editor.save')}
      onSave={() => void submit()}
    >
      <NameFields form={form} autoFocus={!medicine} />
      {twin && (
        <Banner
          urgent
          icon={TriangleAlert}
          tone="caution"
          title={t('editor.duplicate', { name: twin.name })}
          detail={t('editor.duplicateHint')}
        />
      )}
      <DosageFields form={form} />
      <TimingPanel {...part} unit={doseUnit} />
      <RowGroup>
        <DatesRow {...part} today={today} />
        <InstructionRow form={form} />
        <SupplyFields form={form} unit={doseUnit} />
      </RowGroup>
      {twin && unconfirmed && (
        <ConfirmSheet
          title={t('editor.duplicate', { name: twin.name })}
          message={t('editor.duplicateHint')}
          confirmLabel={t('editor.duplicateConfirm')}
          onConfirm={() => save(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
      {guard.question}
    </EditorPage>
  );
}
