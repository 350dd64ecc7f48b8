import { ROSTER_STATUSES, type RosterItem, type RosterStatus } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useIsCramped } from '../../../components/use-is-cramped';
import { useFormat } from '../../../i18n/WordingProvider';
import { radius, size, space, themedStyles, tintOf, useLook } from '../../../theme';
import { STATUS_LOOKS } from './status-look';

interface GroupTilesProps {
  items: RosterItem[];
  only: RosterStatus | null;
  onChange(only: RosterStatus | null): void;
}

/** How many patients each group has. Tapping a tile shows that group alone. */
export function GroupTiles({ items, only, onChange }: GroupTilesProps) {
  const { t } = useTranslation('roster');
  const styles = useStyles();
  const { colors, largeText } = useLook();
  const narrow = useIsCramped() && !largeText;
  const format = useFormat();
  return (
    <Row wrap align="stretch" role="group" aria-label={t('filter')}>
      {ROSTER_STATUSES.map(status => {
        const { tone } = STATUS_LOOKS[status];
        const ground = colors[tintOf(tone)];
        const chosen = only === status;
        return (
          <Tappable
            key={status}
            role="checkbox"
            aria-checked={chosen}
            style={[
              styles.tile,
              narrow && styles.narrow,
              { backgroundColor: ground, borderColor: chosen ? colors[tone] : ground },
            ]}
            onPress={() => onChange(chosen ? null : status)}
          >
            <Text variant="heading" color={tone}>
              {format.number(items.filter(item => item.status === status).length)}
            </Text>
            <Text variant="caption" weight="SemiBold" color={tone}>
              {t(`status.${status}`)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ largeText }) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: largeText ? 'row' : 'column',
    alignItems: largeText ? 'center' : 'flex-start',
    columnGap: space.sm,
    paddingHorizontal: space.md - size.ring,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: size.ring,
  },
  narrow: { paddingHorizontal: space.sm - size.ring },
}));
