import { formatStored } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useAccount } from '../../../services/session/use-session';
import { ReadingEditor } from '../components/ReadingEditor';
import { ReadingGone } from '../components/ReadingGone';
import { findReading, pulseTakenWith } from '../reading-lookup';

export function EditReadingScreen({ navigation, route }: ScreenProps<'EditReading'>) {
  const { t } = useTranslation('readings');
  const { records } = useAccount();
  const format = useFormat();
  const [original] = useState(() => findReading(records, route.params));
  if (!original) return <ReadingGone />;
  const pulse = pulseTakenWith(records, original);

  return (
    <ReadingEditor
      title={t('detail.editTitle')}
      type={original.type}
      original={original}
      initial={pulse && { pulse: formatStored(pulse.value1, 'bpm', format) }}
      // Past the detail screen, to the list that shows the reading in its new place.
      onDone={() => navigation.pop(2)}
    />
  );
}
