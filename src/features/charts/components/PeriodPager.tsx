import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateTimePrompt } from '../../../components/DateTimePrompt';
import { Fetched } from '../../../components/Fetched';
import { GlyphTile } from '../../../components/Glyph';
import { Row } from '../../../components/Layout';
import { Pager } from '../../../components/Pager';
import { Pill } from '../../../components/Pill';
import { Placeholder } from '../../../components/Placeholder';
import { SpokenChange } from '../../../components/SpokenChange';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { size, space, useLook } from '../../../theme';
import { useIsCramped } from '../../../components/use-is-cramped';
import type { PeriodChoice } from '../hooks/use-period-choice';
import { SwipeToTurn } from '../plot/gestures';
import { PLOT_HEIGHTS } from '../plot/plot-layout';
import { periodText } from '../words/period-text';
import { useChartWords } from '../words/use-chart-words';

function PeriodHeading({ choice }: { choice: PeriodChoice }) {
  const words = useChartWords();
  const { t } = words;
  const { largeText } = useLook();
  const cramped = useIsCramped();
  const prompt = useDateTimePrompt();
  const { period, date, today, isCurrent, show, turn } = choice;
  const { length } = period;

  async function pickDate() {
    const picked = await prompt.ask({
      mode: 'date',
      title: t('period.pick'),
      value: date,
      max: today,
    });
    if (picked) show({ length, date: picked });
  }

  const title = (
    <Row justify="center" gap="xxs">
      <Tappable
        testID={`period:${period.first}`}
        style={styles.target}
        accessibilityHint={t('period.pick')}
        onPress={pickDate}
      >
        <Text variant={largeText ? 'bar' : 'strong'} centered>
          {periodText(words, period)}
        </Text>
      </Tappable>
      {!isCurrent && (
        <Tappable
          style={styles.target}
          aria-label={t('period.backToToday')}
          onPress={() => show({ length })}
        >
          {cramped ? (
            <GlyphTile icon={RotateCcw} size={space.xxl} />
          ) : (
            <Pill tone="action" icon={RotateCcw} label={t('common:today')} />
          )}
        </Tappable>
      )}
    </Row>
  );
  return (
    <View style={styles.heading}>
      <Pager
        title={title}
        previousLabel={t(`period.previous.${length}`)}
        nextLabel={t(`period.next.${length}`)}
        atEnd={isCurrent}
        onStep={turn}
      />
      <SpokenChange text={periodText(words, period)} />
      {prompt.dialog}
    </View>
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
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
