import type { ImportResult } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { dotted } from '../../../i18n/medicine-text';
import { keptInOrder } from '../../../i18n/placeholders';
import { useProblemText } from '../../../i18n/use-problem-text';
import { useWording } from '../../../i18n/WordingProvider';

const SHOWN_AT_FIRST = 3;
const SHOWN_AT_A_TIME = 25;

export function RefusedRows({ result: { rejected, rejectedCount } }: { result: ImportResult }) {
  const { t } = useTranslation('transfer');
  const { format, choices } = useWording();
  const problemText = useProblemText();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (rejectedCount === 0) return null;

  const shown = rejected.slice(0, limit);
  const more = rejectedCount - shown.length;
  return (
    <>
      <SectionTitle
        title={t('import.preview.refused')}
        action={<Pill tone="caution" label={format.number(rejectedCount)} />}
      />
      <RowGroup>
        {shown.map(({ line, message, value }) => (
          <ListRow
            key={line}
            title={dotted(
              t('import.preview.line', { line: format.number(line) }),
              keptInOrder(value, choices.language),
            )}
            detail={problemText(message)}
          />
        ))}
        {more > 0 && (
          <ListRow
            title={t('import.preview.moreRefused', { count: more, number: format.number(more) })}
          />
        )}
        {shown.length < rejected.length && (
          <ActionButton
            kind="plain"
            label={t('import.preview.showMore')}
            onPress={() => setLimit(limit + SHOWN_AT_A_TIME)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="quiet">
        {t('import.preview.refusedHint')}
      </Text>
    </>
  );
}
