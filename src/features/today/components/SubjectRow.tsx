import type { Medicine, Schedule } from '@daykeel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { size, space, useLook } from '../../../theme';
import { SubjectTile } from '../../medicines/components/SubjectTile';
import { Steady } from './Steady';

/** On a narrower screen, a name has no room beside two buttons. */
const SIDE_BY_SIDE_FROM = 360;
const ACTIONS_WIDTH = 132;

interface SubjectRowProps {
  medicine: Medicine | undefined;
  schedule: Schedule;
  /** Empty for a task. */
  dosage: string;
  /** The buttons have given way to the answer. */
  answered?: boolean;
  /** A line under the name and the buttons. */
  footnote?: ReactNode;
  onOpen(): void;
  /** The buttons. */
  children: ReactNode;
}

/** A medicine or task with its buttons beside it or, in large text, beneath it. */
export function SubjectRow({
  medicine,
  schedule,
  dosage,
  answered = false,
  footnote,
  onOpen,
  children,
}: SubjectRowProps) {
  const { largeText, textScale } = useLook();
  const stacked = useWindowDimensions().width < SIDE_BY_SIDE_FROM * textScale;
  const detail = [dosage, medicine?.instruction].filter(Boolean).join('\n');
  return (
    <Steady hold={answered} style={styles.frame}>
      <Column gap={stacked ? 'sm' : 'xs'} style={!stacked && styles.across}>
        <Tappable style={[styles.across, styles.subject, !stacked && styles.fill]} onPress={onOpen}>
          {(!largeText || Boolean(medicine?.photoUri)) && (
            <SubjectTile medicine={medicine} schedule={schedule} />
          )}
          <Column fill>
            <Text variant="strong">{medicine?.name ?? schedule.title}</Text>
            {detail ? (
              <Text variant="caption" color="quiet">
                {detail}
              </Text>
            ) : null}
          </Column>
        </Tappable>
        <Steady
          hold={answered}
          withWidth={!stacked}
          style={[styles.actions, stacked && largeText ? styles.down : styles.across]}
        >
          {children}
        </Steady>
      </Column>
      {footnote}
    </Steady>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, paddingVertical: space.sm },
  across: { flexDirection: 'row', alignItems: 'center' },
  // The main button comes last in a row, and first in a column.
  down: { flexDirection: 'column-reverse' },
  fill: { flex: 1 },
  subject: { gap: space.md, minHeight: size.control },
  actions: {
    gap: space.xs,
    justifyContent: 'flex-end',
    minWidth: ACTIONS_WIDTH,
    minHeight: size.control,
  },
});
