import {
  EMPTY_ENTRY,
  entryOf,
  likelyWaking,
  readingEntrySchema,
  unitOf,
  type EnteredReadings,
  type EntryContext,
  type ReadingEntry,
  type ReadingType,
} from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormat } from '../../../i18n/WordingProvider';

export type ReadingForm = UseFormReturn<ReadingEntry, unknown, EnteredReadings>;

/** The form for one reading. When its type changes, what was typed for the other type is kept. */
export function useReadingForm(context: EntryContext, initial?: Partial<ReadingEntry>) {
  const { type, original, zone, now } = context;
  const format = useFormat();

  function openingEntry(): ReadingEntry {
    if (original) return { ...entryOf(original, context, format), ...initial };
    const takenAt = type === 'sleep' ? likelyWaking(now(), zone) : null;
    return { ...EMPTY_ENTRY, takenAt, ...initial };
  }

  const [defaultValues] = useState(openingEntry);
  const form: ReadingForm = useForm({
    defaultValues,
    resolver: zodResolver(readingEntrySchema(context)),
  });
  const { isDirty } = form.formState;

  const [drafts, setDrafts] = useState<Partial<Record<ReadingType, ReadingEntry>>>({});
  const shownType = useRef(type);
  const switchTo = useEffectEvent((next: ReadingType) => {
    const left = isDirty ? form.getValues() : undefined;
    setDrafts({ ...drafts, [shownType.current]: left, [next]: undefined });
    shownType.current = next;
    form.reset(openingEntry());
    if (drafts[next]) form.reset(drafts[next], { keepDefaultValues: true });
  });
  useLayoutEffect(() => {
    if (type !== shownType.current) switchTo(type);
  }, [type]);

  const unit = unitOf(type, context.units);
  useEffect(() => {
    if (form.getFieldState('value1').invalid) void form.trigger('value1');
  }, [form, unit]);

  return { form, unsaved: isDirty || Object.values(drafts).some(Boolean) };
}
