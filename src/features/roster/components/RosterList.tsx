import { awaitsReview, searchRoster, type RosterItem, type RosterStatus } from '@daykeel/domain';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { GroupedRow } from '../../../components/GroupedRow';
import { Column } from '../../../components/Layout';
import { useListPadding } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { SectionTitle } from '../../../components/SectionTitle';
import { useCoverableList } from '../../../components/use-coverable-list';
import { useStack } from '../../../navigation/screen-types';
import { space } from '../../../theme';
import { useTriageText } from '../hooks/use-triage-text';
import { GroupTiles } from './GroupTiles';
import { PatientRow } from './PatientRow';

export function RosterList({ items, notice }: { items: RosterItem[]; notice: ReactNode }) {
  const { t } = useTranslation('roster');
  const stack = useStack();
  const text = useTriageText();
  const [typed, setTyped] = useState('');
  const [only, setOnly] = useState<RosterStatus | null>(null);
  const sought = useDeferredValue(typed);
  const found = useMemo(() => searchRoster(items, sought), [items, sought]);
  const shown = useMemo(() => found.filter(item => !only || item.status === only), [found, only]);
  const next = shown.find(awaitsReview);
  const open = useCallback(
    (patientId: string) => stack.navigate('PatientDetail', { patientId, only }),
    [stack, only],
  );

  const heading = (status: RosterStatus) => (
    <View style={{ paddingVertical: next?.status === status ? space.xs : space.md }}>
      <SectionTitle
        title={t(`status.${status}`)}
        action={
          next?.status === status && (
            <ActionButton
              label={t('review.next')}
              kind="plain"
              height="compact"
              onPress={() => open(next.patientId)}
            />
          )
        }
      />
    </View>
  );

  return (
    <FlashList
      {...useCoverableList(shown)}
      keyExtractor={item => item.patientId}
      contentContainerStyle={useListPadding()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="md">
          {notice}
          <Field
            label={t('search')}
            labelHidden
            placeholder={t('search')}
            icon={Search}
            autoCorrect={false}
            returnKeyType="search"
            value={typed}
            onChangeText={setTyped}
            trailing={
              typed !== '' && (
                <RoundButton
                  icon={X}
                  kind="plain"
                  label={t('clearSearch')}
                  onPress={() => setTyped('')}
                />
              )
            }
          />
          <GroupTiles items={found} only={only} onChange={setOnly} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          color="quiet"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      }
      renderItem={({ item, index }) => {
        const first = shown[index - 1]?.status !== item.status;
        return (
          <>
            {first && heading(item.status)}
            <GroupedRow first={first} last={shown[index + 1]?.status !== item.status}>
              <PatientRow item={item} text={text} onOpen={open} />
            </GroupedRow>
          </>
        );
      }}
    />
  );
}
