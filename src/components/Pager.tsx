import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useLook } from '../theme';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';
import { SpokenChange } from './SpokenChange';
import { Text } from './Text';

interface PagerProps {
  title: ReactNode;
  previousLabel: string;
  nextLabel: string;
  /** There is nothing further on. */
  atEnd?: boolean;
  onStep(step: -1 | 1): void;
}

/** A day's or period's name between arrows to its neighbours. */
export function Pager({ title, previousLabel, nextLabel, atEnd, onStep }: PagerProps) {
  const { largeText } = useLook();
  return (
    <Row gap="xxs">
      <RoundButton
        kind="plain"
        directional
        icon={ChevronLeft}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Column fill aria-live="polite">
        {typeof title === 'string' ? (
          <Text variant={largeText ? 'bar' : 'strong'} centered>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {typeof title === 'string' && <SpokenChange text={title} />}
      <RoundButton
        kind="plain"
        directional
        icon={ChevronRight}
        label={nextLabel}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
