import type { ImportResult } from '@daykeel/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useFormat } from '../../../i18n/WordingProvider';
import { FoundMeasures } from './FoundMeasures';
import { RefusedRows } from './RefusedRows';
import { UndoSheet } from './UndoSheet';

interface ImportDoneProps {
  id: string;
  result: ImportResult;
  onUndone(): void;
}

export function ImportDone({ id, result, onUndone }: ImportDoneProps) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const [undoing, setUndoing] = useState(false);
  const count = result.added;
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        color="good"
        title={t('import.done.title', { count, number: format.number(count) })}
        message={t('import.done.message')}
        action={{
          label: t('import.done.undo'),
          icon: Undo2,
          kind: 'tinted',
          onPress: () => setUndoing(true),
        }}
      />
      <FoundMeasures result={result} />
      <RefusedRows result={result} />
      {undoing && (
        <UndoSheet id={id} count={count} onClose={() => setUndoing(false)} onUndone={onUndone} />
      )}
    </>
  );
}
