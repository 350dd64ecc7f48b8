import { DAY, type Instant, type Zone } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';

interface LastTakenProps {
  at: Instant | null;
  zone: Zone;
  now: Instant;
  caution?: boolean;
}

export function LastTaken({ at, zone, now, caution }: LastTakenProps) {
  const { t } = useTranslation('today');
  const format = useFormat();

  function sentence(): string {
    if (at === null) return t('asNeeded.notLately');
    const ago = format.ago(at, now);
    return now - at < DAY
      ? t('lastTaken', { time: format.timeAt(at, zone), ago })
      : t('lastTakenLongAgo', { ago });
  }

  return (
    <Text
      variant="caption"
      weight={caution ? 'SemiBold' : 'Regular'}
      color={caution ? 'caution' : 'quiet'}
    >
      {sentence()}
    </Text>
  );
}
