import { RECORD_QUESTIONS } from '@daykeel/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Gauge from 'lucide-react-native/icons/gauge';
import PillIcon from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { Grid } from '../../../components/Grid';
import { ListRow } from '../../../components/ListRow';
import { RowGroup, TappablePanel } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';

const RECORD_LOOKS = {
  nextDose: { icon: PillIcon, color: 'activity' },
  missed: { icon: CalendarCheck, color: 'weight' },
  figures: { icon: ChartSpline, color: 'pressure' },
  visit: { icon: Stethoscope, color: 'glucose' },
} as const;

const GENERAL_QUESTIONS = [
  { key: 'measuring', icon: Gauge },
  { key: 'remembering', icon: AlarmClock },
] as const;

interface StartersProps {
  /** Whether a question can go to the server now. Those about the records never do. */
  canSend: boolean;
  onAsk(question: string): void;
}

export function Starters({ canSend, onAsk }: StartersProps) {
  const { t } = useTranslation('assistant', { keyPrefix: 'starters' });
  return (
    <>
      <SectionTitle title={t('fromRecords')} />
      <Grid>
        {RECORD_QUESTIONS.map(key => (
          <TappablePanel
            key={key}
            style={{ flexGrow: 1, gap: space.sm, padding: space.md }}
            onPress={() => onAsk(t(key))}
          >
            <GlyphTile {...RECORD_LOOKS[key]} />
            <Text variant="label">{t(key)}</Text>
          </TappablePanel>
        ))}
      </Grid>
      <SectionTitle title={t('general')} />
      <RowGroup>
        {GENERAL_QUESTIONS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(key)}
            disabled={!canSend}
            onPress={() => onAsk(t(key))}
          />
        ))}
      </RowGroup>
    </>
  );
}
