import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { RoundButton } from '../../../components/RoundButton';
import { SectionTitle } from '../../../components/SectionTitle';
import { useMeasureText } from '../../../components/use-measure-text';
import { useOwnTime } from '../../../components/use-own-time';
import { dotted } from '../../../i18n/medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useEarlierImports } from '../hooks/use-imports';
import { UndoSheet, type Undoable } from './UndoSheet';

export function EarlierImports() {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const measure = useMeasureText();
  const time = useOwnTime();
  const { data: imports = [] } = useEarlierImports();
  const [undoing, setUndoing] = useState<Undoable>();
  if (imports.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('import.earlier.title')} />
      <RowGroup>
        {imports.map(({ id, added, types, startedAt }) => {
          const [count, when] = [added ?? 0, time.moment(startedAt)];
          return (
            <ListRow
              key={id}
              title={t('import.earlier.readings', { count, number: format.number(count) })}
              detail={dotted(format.list(types.map(measure.name)), when)}
              trailing={
                <RoundButton
                  icon={Undo2}
                  label={t('import.earlier.undo', { when })}
                  onPress={() => setUndoing({ id, count })}
                />
              }
            />
          );
        })}
      </RowGroup>
      {undoing && <UndoSheet {...undoing} onClose={() => setUndoing(undefined)} />}
    </>
  );
}
