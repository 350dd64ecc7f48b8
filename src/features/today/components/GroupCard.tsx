import { localDateOf, type Instant, type LocalDate, type Zone } from '@daykeel/domain';
import { Fragment, memo, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Panel, Rule } from '../../../components/Panel';
import { useFormat } from '../../../i18n/WordingProvider';
import { space, themedStyles } from '../../../theme';
import { originsOf, sectionOf, type TimeGroup } from '../time-groups';
import { DoseRow } from './DoseRow';
import { FoldedHeader } from './FoldedHeader';
import { GroupHeader } from './GroupHeader';

interface GroupCardProps {
  group: TimeGroup;
  /** The day on show. A group from another, such as last night's, names its own. */
  date?: LocalDate;
  folded?: boolean;
  /** For each of the group's doses, as `DoseRow` takes it. */
  lastTaken?: (Instant | null)[];
  zone: Zone;
  now: Instant;
}

function PlainGroupCard({ group, date, folded, lastTaken, zone, now }: GroupCardProps) {
  const styles = useStyles();
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  // A dose that opens again, or joins the group later, is never hidden in the fold.
  if (folded && !expanded && sectionOf(group) !== 'folded') setExpanded(true);
  const { dueAt, doses, phase } = group;
  const title =
    localDateOf(dueAt, zone) === date
      ? format.timeAt(dueAt, zone)
      : format.moment(dueAt, zone, now);
  return (
    <Panel role="group" aria-label={title} style={[styles.card, phase === 'due' && styles.due]}>
      {folded ? (
        <FoldedHeader
          group={group}
          title={title}
          expanded={expanded}
          onToggle={() => setExpanded(!expanded)}
        />
      ) : (
        <GroupHeader group={group} title={title} zone={zone} now={now} />
      )}
      {(!folded || expanded) && (
        <View style={styles.rows}>
          {doses.map((dose, index) => (
            <Fragment key={dose.key}>
              {index > 0 && <Rule />}
              <DoseRow dose={dose} lastTakenAt={lastTaken?.[index]} zone={zone} now={now} />
            </Fragment>
          ))}
        </View>
      )}
    </Panel>
  );
}

const drawnFrom = ({ group, date, folded, lastTaken, zone, now }: GroupCardProps) => [
  date,
  folded,
  lastTaken?.join(),
  zone,
  now,
  ...group.doses.flatMap(originsOf),
];

export const GroupCard = memo(PlainGroupCard, (before, after) =>
  shallow(drawnFrom(before), drawnFrom(after)),
);

const useStyles = themedStyles(({ colors, largeText }) => ({
  card: { gap: 0, paddingVertical: largeText ? space.md : space.xs },
  due: { borderColor: colors.action },
  rows: { marginTop: -space.xs, paddingBottom: space.xs },
}));
