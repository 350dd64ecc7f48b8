import { newId, timingOf, type ReadingType } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FormField } from '../../../components/Field';
import { useLeaveGuard } from '../../../components/LeaveGuard';
import { ListRow } from '../../../components/ListRow';
import { MEASURE_ORDER } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { useMeasureText } from '../../../components/use-measure-text';
import type { ScreenProps } from '../../../navigation/screen-types';
import type { Undo } from '../../../services/doses/dose-actions';
import { useDoseActions, useDoseSource } from '../../../services/doses/use-doses';
import { useToday } from '../../../services/use-today';
import { PauseRow } from '../components/PauseRow';
import { DatesRow } from '../components/timing/DatesRow';
import { EditorPage } from '../components/timing/EditorPage';
import { TimingPanel } from '../components/timing/TimingPanel';
import { TASK_KINDS, taskFormSchema } from '../forms/task-form';
import { draftOfTiming, firstTiming } from '../forms/timing-draft';
import { useTimingEditor } from '../hooks/use-timing-editor';
import { useUndoable } from '../hooks/use-undoable';

const ACTIVITIES = ['walk', 'exercise', 'water', 'feet'] as const;
const EDITED = { shouldDirty: true };

export function TaskEditorScreen({ route, navigation }: ScreenProps<'TaskEditor'>) {
  const { t } = useTranslation('medicines');
  const measures = useMeasureText();
  const actions = useDoseActions();
  const perform = useUndoable();
  const today = useToday();
  const schedule = useDoseSource().schedules.find(({ id }) => id === route.params?.scheduleId);
  const [id] = useState(() => schedule?.id ?? newId());

  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: {
      subjectType: TASK_KINDS.find(kind => kind === schedule?.subjectType) ?? 'reading',
      readingType: schedule?.readingType ?? 'bp',
      title: schedule?.title ?? measures.name('bp'),
      timing: draftOfTiming(schedule ? timingOf(schedule) : firstTiming(today)),
    },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const { part, timing } = useTimingEditor(
    useController({ control, name: 'timing' }).field,
    formState.isSubmitted,
  );
  const [kind, readingType, title] = useWatch({
    control,
    name: ['subjectType', 'readingType', 'title'],
  });
  const ideas: string[] = ACTIVITIES.map(name => t(`task.activities.${name}`));

  const setTitle = (text: string) =>
    setValue('title', text, { ...EDITED, shouldValidate: formState.isSubmitted });

  /** The title follows the choice, unless the person has written their own. */
  function choose(nextKind: typeof kind, nextType: ReadingType) {
    setValue('subjectType', nextKind, EDITED);
    setValue('readingType', nextType, EDITED);
    if (!['', measures.name(readingType), ...ideas].includes(title)) return;
    setTitle(nextKind === 'reading' ? measures.name(nextType) : '');
  }

  function finish(outcome: string, change: () => Undo | void) {
    if (!perform(outcome, change) || !navigation.isFocused()) return;
    guard.allowLeaving();
    navigation.goBack();
  }

  const submit = handleSubmit(task =>
    finish(t('editor.saved', { name: task.title }), () => actions.saveTask({ ...task, id })),
  );

  return (
    <EditorPage
      title={t(schedule ? 'task.editTitle' : 'task.addTitle')}
      timing={timing}
      existing={schedule}
      saveLabel={t('task.save')}
      onSave={() => void submit()}
    >
      <SegmentSwitch
        label={t('task.kind')}
        options={TASK_KINDS.map(value => ({ value, label: t(`task.kinds.${value}`) }))}
        value={kind}
        onChange={next => choose(next, readingType)}
      />
      {kind === 'reading' ? (
        <ChoiceChips
          key={kind}
          label={t('task.measure')}
          options={MEASURE_ORDER.map(value => ({ value, label: measures.name(value) }))}
          value={readingType}
          onChange={next => choose(kind, next)}
        />
      ) : (
        <ChoiceChips
          label={t('task.ideas')}
          options={ideas.map(idea => ({ value: idea, label: idea }))}
          value={title}
          onChange={setTitle}
        />
      )}
      <FormField control={control} name="title" label={t('task.title')} />
      <TimingPanel {...part} />
      <RowGroup>
        <DatesRow {...part} today={today} />
        {schedule && <PauseRow schedule={schedule} />}
        {schedule && (
          <ListRow
            danger
            icon={Trash}
            title={t('task.delete')}
            trailing={false}
            onPress={() =>
              finish(t('detail.deletedNow', { name: schedule.title }), () =>
                actions.deleteTask(schedule),
              )
            }
          />
        )}
      </RowGroup>
      {guard.question}
    </EditorPage>
  );
}
