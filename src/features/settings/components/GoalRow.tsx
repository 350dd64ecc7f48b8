import { goalFor, goalRecord, type GoalType } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { MEASURES } from '../../../components/measures';
import { useMeasureText } from '../../../components/use-measure-text';
import { useRecords } from '../../../services/records/use-records';
import { useUser } from '../../../services/session/use-session';
import { GoalSheet } from '../../charts/insights/GoalSheet';

export function GoalRow({ type }: { type: GoalType }) {
  const { t } = useTranslation('charts');
  const measure = useMeasureText();
  const user = useUser();
  const records = useRecords('goal');
  const [editing, setEditing] = useState(false);
  const { target } = goalFor(type, records.list('goal'));
  return (
    <>
      <ListRow
        icon={MEASURES[type].icon}
        title={t(`goal.title.${type}`)}
        value={measure.value({ type, value1: target })}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <GoalSheet
          type={type}
          initial={target}
          onSave={next =>
            records.apply([{ entity: 'goal', record: goalRecord(user.id, type, next) }])
          }
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
