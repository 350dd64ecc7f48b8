import type { Medicine, Schedule } from '@daykeel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { size, space, useLook } from '../../../theme';
import { SubjectTile } from '../../medicines/components/SubjectTile';
import { Steady } from './Steady';

const ACTIONS_WIDTH = 136;
/** A letter's average width, as a share of the font's size. */
const LETTER_WIDTH = 0.55;
const FEWEST_LETTERS = 10;

/** The room that a name needs beside its tile, so that no word of it is broken. */
function roomFor(name: string, fontSize: number): number {
  const letters = Math.max(FEWEST_LETTERS, ...name.split(/\s+/).map(word => word.length));
  return size.iconTile + space.md + letters * LETTER_WIDTH * fontSize;
}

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

/** A medicine or task with its buttons beside it or, where they do not fit, beneath it. */
export function SubjectRow({
  medicine,
  schedule,
  dosage,
  answered = false,
  footnote,
  onOpen,
  children,
}: SubjectRowProps) {
  const { largeText, font } = useLook();
  const name = medicine?.name ?? schedule.title;
  const detail = [dosage, medicine?.instruction].filter(Boolean).join('\n');
  const beside = [styles.greedy, { flexBasis: roomFor(name, font('strong').fontSize) }];
  return (
    <Steady hold={answered} style={styles.frame}>
      <View style={largeText ? styles.stack : styles.wrap}>
        <Tappable style={[styles.subject, !largeText && beside]} onPress={onOpen}>
          {(!largeText || Boolean(medicine?.photoUri)) && (
            <SubjectTile medicine={medicine} schedule={schedule} />
          )}
          <Column fill>
            <Text variant="strong">{name}</Text>
            {detail ? (
              <Text variant="caption" color="quiet">
                {detail}
              </Text>
            ) : null}
          </Column>
        </Tappable>
        <Steady
          hold={answered}
          withWidth={!largeText}
          style={largeText ? styles.buttonStack : styles.buttonRow}
        >
          {children}
        </Steady>
      </View>
      {footnote}
    </Steady>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, paddingVertical: space.sm },
  stack: { gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    rowGap: space.sm,
  },
  subject: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.control },
  // Takes nearly all of a shared line, while the buttons still fill a line of their own.
  greedy: { flexGrow: 1000, flexShrink: 1 },
  buttonRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minWidth: ACTIONS_WIDTH,
    maxWidth: '100%',
    minHeight: size.control,
  },
  // The main button comes last in a row, and first in a stack.
  buttonStack: { flexDirection: 'column-reverse', gap: space.xs },
});
