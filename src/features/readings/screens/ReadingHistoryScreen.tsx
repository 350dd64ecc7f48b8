import { localDateOf, type LocalDate } from '@daykeel/domain';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { useDateTimePrompt } from '../../../components/DateTimePrompt';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { MEASURE_ORDER, MEASURES } from '../../../components/measures';
import { Page } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { usePatientZone } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { space } from '../../../theme';
import { HistoryList } from '../components/HistoryList';

export function ReadingHistoryScreen({ navigation, route }: ScreenProps<'ReadingHistory'>) {
  const type = route.params?.type;
  const { t } = useTranslation('readings');
  const text = useMeasureText();
  const format = useFormat();
  const today = localDateOf(useNow(), usePatientZone());
  const { ask, dialog } = useDateTimePrompt();
  const [lastDate, setLastDate] = useState<LocalDate>();

  async function jump() {
    const title = t('history.jump');
    const date = await ask({ mode: 'date', title, value: lastDate ?? today, max: today });
    if (date) setLastDate(date === today ? undefined : date);
  }

  return (
    <Page
      ownScroll
      title={t('history.title')}
      actions={
        <RoundButton icon={CalendarSearch} label={t('history.jump')} onPress={() => void jump()} />
      }
    >
      <Column gap="md" style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <ChoiceChips
          label={t('log.measure')}
          options={[
            { value: undefined, label: t('history.all') },
            ...MEASURE_ORDER.map(value => ({ value, label: text.name(value) })),
          ]}
          value={type}
          onChange={chosen => navigation.setParams({ type: chosen })}
        />
        {lastDate && (
          <Banner
            icon={CalendarSearch}
            title={t('history.upTo', { date: format.date(lastDate, 'withYear') })}
            action={{ label: t('history.latest'), onPress: () => setLastDate(undefined) }}
          />
        )}
      </Column>
      <HistoryList
        key={`${type}/${lastDate}`}
        type={type}
        lastDate={lastDate}
        empty={
          <EmptyState
            {...(type ? MEASURES[type] : { icon: ChartSpline })}
            title={t(lastDate ? 'history.noneEarlier' : 'empty.title')}
            action={{
              label: t('latest.logLabel'),
              icon: Plus,
              onPress: () => navigation.navigate('LogReading', { type }),
            }}
          />
        }
      />
      {dialog}
    </Page>
  );
}
