import { dosesIn, missedDoses } from '@daykeel/domain';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Page, useListPadding } from '../../../components/Page';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useDoseSource } from '../../../services/doses/use-doses';
import { useNow } from '../../../services/use-now';
import { space } from '../../../theme';
import { GroupCard } from '../components/GroupCard';
import { Marking } from '../components/Marking';
import { groupByTime } from '../time-groups';

export function MissedItemsScreen({ navigation }: ScreenProps<'MissedItems'>) {
  const { t } = useTranslation(['today', 'common']);
  const padding = useListPadding();
  const source = useDoseSource();
  const now = useNow();
  const [missedOnArrival] = useState(() => missedDoses(source, now));

  // What is answered here keeps its place, so that the next row does not slide under the finger.
  const { groups, isSettled } = useMemo(() => {
    const missed = missedDoses(source, now);
    const listed = [...missedOnArrival, ...missed];
    const keys = new Set(listed.map(({ key }) => key));
    const from = Math.min(now, ...listed.map(({ dueAt }) => dueAt));
    const doses = dosesIn(source, { from, to: now }, now).filter(({ key }) => keys.has(key));
    return { groups: groupByTime(doses, now).reverse(), isSettled: missed.length === 0 };
  }, [source, now, missedOnArrival]);

  return (
    <Marking>
      <Page
        ownScroll={groups.length > 0}
        title={t('missed.title')}
        subtitle={t('week.title')}
        footer={
          isSettled && (
            <ActionButton
              height="main"
              label={t('common:done')}
              onPress={() => navigation.goBack()}
            />
          )
        }
      >
        {groups.length === 0 ? (
          <EmptyState
            icon={CircleCheck}
            color="good"
            title={t('missed.none')}
            message={t('missed.noneHint')}
          />
        ) : (
          <FlashList
            data={groups}
            keyExtractor={({ dueAt }) => String(dueAt)}
            contentContainerStyle={padding}
            ListHeaderComponent={
              <Text variant="detail" color="quiet">
                {t('missed.intro')}
              </Text>
            }
            renderItem={({ item }) => (
              <View style={{ paddingTop: space.md }}>
                <GroupCard key={item.dueAt} group={item} zone={source.zone} now={now} />
              </View>
            )}
          />
        )}
      </Page>
    </Marking>
  );
}
