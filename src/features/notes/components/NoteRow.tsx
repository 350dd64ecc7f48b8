import type { Note } from '@daykeel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useOwnTime } from '../../../components/use-own-time';
import { space, useLook } from '../../../theme';
import { NOTE_LOOKS } from './note-look';

interface NoteRowProps {
  note: Note;
  /** Who it is from, or to. */
  person: string;
  bold?: boolean;
  status: ReactNode;
  onPress(): void;
}

export function NoteRow({ note, person, bold, status, onPress }: NoteRowProps) {
  const { t } = useTranslation('notes');
  const { largeText } = useLook();
  const time = useOwnTime();
  const { icon, color } = NOTE_LOOKS[note.kind];
  return (
    <Tappable style={styles.row} onPress={onPress}>
      {!largeText && <GlyphTile icon={icon} color={color} />}
      <Column fill gap="xxs">
        <Text weight={bold ? 'Bold' : 'Regular'} style={styles.title}>
          {note.title}
        </Text>
        <Text variant="detail" color={bold ? 'text' : 'quiet'}>
          {person}
        </Text>
        <Row wrap justify="space-between" gap="xs">
          <Text variant="caption" color="quiet">
            {t(`sentAs.${note.kind}`, { when: time.moment(note.sentAt) })}
          </Text>
          {status}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.lg },
});
