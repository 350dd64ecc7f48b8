import type { Medicine, Schedule } from '@daykeel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Layout';
import { longestWordIn, NameText } from '../../../components/NameText';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { size, space, useLook, widthOfLetters } from '../../../theme';
import { SubjectTile } from '../../medicines/components/SubjectTile';
import { Steady } from './Steady';

const ANSWER_WIDTH = 136;
const TILE_ROOM = size.iconTile + space.md;
const FEWEST_LETTERS = 10;

/** The room that a name needs beside its tile, so that no word of it is broken. */
function roomFor(name: string, fontSize: number): number {
  const letters = Math.max(FEWEST_LETTERS, longestWordIn(name));
  return TILE_ROOM + widthOfLetters(letters, fontSize);
}

interface SubjectRowProps {
  medicine: Medicine | undefined;
  schedule: Schedule;
  /** Empty for a task. */
  dosage: string;
  /** The buttons have given way to the answer. Left out where they never do. */
  answered?: boolean;
  /** A line under the name and the buttons. */
  footnote?: ReactNode;
  /** A tap elsewhere has just taken the footnote away. */
  keepsHeight?: boolean;
  onOpen(): void;
  /** The buttons. */
  children: ReactNode;
}

/** A medicine or task with its buttons beside it or, where they do not fit, beneath it. */
export function SubjectRow({
  medicine,
  schedule,
  dosage,
  answered,
  footnote,
  keepsHeight,
  onOpen,
  children,
}: SubjectRowProps) {
  const { largeText, font } = useLook();
  const name = medicine?.name ?? schedule.title;
  const detail = [dosage, medicine?.instruction].filter(Boolean).join('\n');
  const hasTile = !largeText || Boolean(medicine?.photoUri);
  const buttonRow = [styles.buttonRow, answered === false && styles.roomForAnswer];
  const beside = [styles.greedy, { flexBasis: roomFor(name, font('strong').fontSize) }];
  return (
    <Steady hold={Boolean(answered || keepsHeight)} style={styles.frame}>
      <View style={largeText ? styles.stack : styles.wrap}>
        <Tappable style={[styles.subject, !largeText && beside]} onPress={onOpen}>
          {hasTile && <SubjectTile medicine={medicine} schedule={schedule} />}
          <Column fill>
            <NameText name={name} beside={hasTile ? TILE_ROOM : 0} />
            {detail ? (
              <Text variant="caption" color="quiet">
                {detail}
              </Text>
            ) : null}
          </Column>
        </Tappable>
        <Steady
          hold={Boolean(answered)}
          withWidth={!largeText}
          style={largeText ? styles.buttonStack : buttonRow}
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
    maxWidth: '100%',
    minHeight: size.control,
  },
  roomForAnswer: { minWidth: ANSWER_WIDTH },
  // The main button comes last in a row, and first in a stack.
  buttonStack: { flexDirection: 'column-reverse', gap: space.xs },
});
