import {
  CONNECTED_SOURCES,
  urgentValueOf,
  type EnteredReadings,
  type EntryContext,
  type NumberFieldName,
  type Reading,
  type ReadingEntry,
  type ReadingType,
  type UnitChoices,
  type UrgentValue,
} from '@daykeel/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useLeaveGuard } from '../../../components/LeaveGuard';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import type { Photo } from '../../../platform/photo-picker';
import { usePatientZone } from '../../../services/records/use-records';
import { usePorts } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';
import { useReadingActions } from '../hooks/use-reading-actions';
import { useReadingForm } from '../hooks/use-reading-form';
import { MealRow } from './MealRow';
import { NoteRow } from './NoteRow';
import { NumberFields } from './NumberFields';
import { ReadingHeadline } from './ReadingHeadline';
import { SleepFields } from './SleepFields';
import { UrgentAdviceSheet } from './UrgentAdviceSheet';
import { WhenRow } from './WhenRow';

interface ReadingEditorProps {
  title: string;
  saveLabel?: string;
  type: ReadingType;
  /** What the fields start with. */
  initial?: Partial<ReadingEntry>;
  /** The device's units, where they may differ from the person's own. */
  units?: Partial<UnitChoices>;
  /** Fields to mark for checking, until they are changed. */
  doubtful?: readonly NumberFieldName[];
  /** Kept with the reading, whose source it becomes. */
  photo?: Photo;
  /** The saved reading to change, in place of adding one. */
  original?: Reading;
  autoFocus?: boolean;
  /** Content before the number fields, directly after them, and at the end of the page. */
  above?: ReactNode;
  below?: ReactNode;
  children?: ReactNode;
  /** Leaves the screen, once the reading is saved and any urgent advice has been read. */
  onDone(): void;
}

/** The page on which a reading is typed, checked and saved. */
export function ReadingEditor(props: ReadingEditorProps) {
  const { type, original, photo, onDone } = props;
  const { t } = useTranslation(['readings', 'common']);
  const snack = useSnack();
  const attempt = useAttempt();
  const context: EntryContext = {
    type,
    original,
    units: { ...useUser(), ...props.units },
    zone: usePatientZone(),
    now: usePorts().clock.now,
  };
  const { form, unsaved } = useReadingForm(context, props.initial);
  const guard = useLeaveGuard(unsaved);
  const actions = useReadingActions();
  const saved = useRef(false);
  const [advice, setAdvice] = useState<{ kind: UrgentValue; leave(): void } | null>(null);

  function finish(entered: EnteredReadings) {
    // Validation is asynchronous, so a double tap arrives here twice.
    if (saved.current) return;
    const undo = original ? actions.change(original, entered) : actions.add(entered, photo);
    saved.current = true;
    guard.allowLeaving();
    Keyboard.dismiss();
    const leave = () => {
      snack({
        message: t('form.saved'),
        action: { label: t('common:undo'), onPress: () => attempt(undo) },
      });
      onDone();
    };
    const kind = urgentValueOf(entered[0]);
    if (kind && kind !== (original && urgentValueOf(original))) setAdvice({ kind, leave });
    else leave();
  }
  const submit = () => void form.handleSubmit(entered => attempt(() => finish(entered)))();

  const fromDevice = original !== undefined && CONNECTED_SOURCES.includes(original.source);
  const Fields = type === 'sleep' ? SleepFields : NumberFields;
  return (
    <Page
      title={props.title}
      footer={
        <ActionButton label={props.saveLabel ?? t('form.save')} height="main" onPress={submit} />
      }
    >
      {props.above}
      {fromDevice ? (
        <ReadingHeadline reading={original}>
          <Text variant="detail" color="quiet" centered>
            {t('form.fromDevice')}
          </Text>
        </ReadingHeadline>
      ) : (
        <Fields
          form={form}
          context={context}
          doubtful={props.doubtful}
          autoFocus={props.autoFocus}
          unitFromSettings={!props.units}
        />
      )}
      {props.below}
      <RowGroup>
        {type === 'glucose' && <MealRow form={form} />}
        {!fromDevice && <WhenRow form={form} context={context} />}
        <NoteRow form={form} />
      </RowGroup>
      {props.children}
      {guard.question}
      {advice && (
        <UrgentAdviceSheet
          kind={advice.kind}
          onClose={() => {
            setAdvice(null);
            advice.leave();
          }}
        />
      )}
    </Page>
  );
}
