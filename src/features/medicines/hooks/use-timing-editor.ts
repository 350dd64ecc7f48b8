import { commonProblems, type Timing } from '@daykeel/domain';
import { useMemo, useState } from 'react';
import { useProblemText } from '../../../i18n/use-problem-text';
import { useToday } from '../../../services/use-today';
import { changedDraft } from '../forms/start-date';
import type { TimingDraft, TimingPartProps } from '../forms/timing-draft';
import { timingDraftSchema } from '../forms/timing-schema';

export interface TimingEditor {
  part: TimingPartProps;
  /** Undefined while the draft has a problem. */
  timing: Timing | undefined;
}

/** Checks the draft at each change. A field that is merely empty is left alone until `submitted`. */
export function useTimingEditor(
  { value: draft, onChange }: { value: TimingDraft; onChange(draft: TimingDraft): void },
  submitted: boolean,
): TimingEditor {
  const problemText = useProblemText();
  const today = useToday();
  const [saved] = useState(draft);
  const { data: timing, error } = useMemo(() => timingDraftSchema.safeParse(draft), [draft]);
  const shown = error?.issues.filter(
    ({ message }) => submitted || message !== commonProblems.required,
  );
  return {
    timing,
    part: {
      draft,
      change: part => onChange(changedDraft(draft, part, saved, today)),
      problem: path => problemText(shown?.find(issue => issue.path.join('.') === path)?.message),
    },
  };
}
