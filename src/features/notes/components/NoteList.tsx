import type { Note } from '@daykeel/domain';
import { FlashList } from '@shopify/flash-list';
import type { ComponentType, ReactElement } from 'react';
import { GroupedRow } from '../../../components/GroupedRow';
import { useListPadding } from '../../../components/Page';
import { useCoverableList } from '../../../components/use-coverable-list';

interface NoteListProps {
  notes: Note[];
  row: ComponentType<{ note: Note }>;
  footer?: ReactElement;
  onEndReached?(): void;
}

export function NoteList({ notes, row: NoteLine, footer, onEndReached }: NoteListProps) {
  const list = useCoverableList(notes);
  return (
    <FlashList
      {...list}
      keyExtractor={note => note.id}
      contentContainerStyle={useListPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <GroupedRow first={index === 0} last={index === notes.length - 1}>
          <NoteLine note={item} />
        </GroupedRow>
      )}
      ListFooterComponent={footer}
      onEndReached={list.data === notes ? onEndReached : undefined}
    />
  );
}
