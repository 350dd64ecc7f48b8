import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useDateTimePrompt } from '../../../components/DateTimePrompt';
import { Fetched } from '../../../components/Fetched';
import { Row } from '../../../components/Layout';
import { Placeholder } from '../../../components/Placeholder';
import { RoundButton } from '../../../components/RoundButton';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { size, space } from '../../../theme';
import type { PeriodChoice } from '../hooks/use-period-choice';
import { SwipeToTurn } from '../plot/gestures';
import { PLOT_HEIGHTS } from '../plot/plot-layout';
import { periodText } from '../words/period-text';
import { useChartWords } from '../words/use-chart-words';

function PeriodHeading({ choice }: { choice: PeriodChoice }) {
  const words = useChartWords();
  const { t } = words;
  const prompt = useDateTimePrompt();
  const { period, date, today, isCurrent, show, turn } = choice;
  const { length } = period;

  async function pickDate() {
    const picked = await prompt.ask({ mode: 'date', title: t('period.pick'), value: date, max: today });
    if (picked) show({ length, date: picked });
  }

  return (
    <Row gap="xxs" style={styles.heading}>
      <RoundButton
        kind="plain"
        directional
        icon={ChevronLeft}
        label={t(`period.previous.${length}`)}
        onPress={() => turn(-1)}
      />
      <Row fill wrap justify="center" gap="xxs">
        <Tappable style={styles.dates} accessibilityHint={t('period.pick')} onPress={pickDate}>
          <Text variant="strong" centered aria-live="polite">
            {periodText(words, period)}
          </Text>
        </Tappable>
        {!isCurrent && (
          <ActionButton
            kind="plain"
            height="compact"
            label={t('common:today')}
            aria-label={t('period.backToToday')}
            onPress={() => show({ length })}
          />
        )}
      </Row>
      <RoundButton
        kind="plain"
        directional
        icon={ChevronRight}
        label={t(`period.next.${length}`)}
        disabled={isCurrent}
        onPress={() => turn(1)}
      />
      {prompt.dialog}
    </Row>
  );
}

interface PeriodPagerProps<T> {
  choice: PeriodChoice;
  /** The chosen period's data. */
  query: UseQueryOptions<T>;
  children(data: T): ReactNode;
}

/** One period at a time, turned by its arrows or by a swipe. */
export function PeriodPager<T>({ choice, query, children }: PeriodPagerProps<T>) {
  const result = useQuery(query);
  return (
    <SwipeToTurn>
      <PeriodHeading choice={choice} />
      {result.isLoading ? (
        <Placeholder rows={2} height={2 * PLOT_HEIGHTS.full} />
      ) : (
        <Fetched query={result}>{children}</Fetched>
      )}
    </SwipeToTurn>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -space.sm },
  dates: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
