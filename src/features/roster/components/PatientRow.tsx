import { isLowAdherence, type RosterItem } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { MEASURES } from '../../../components/measures';
import { Monogram } from '../../../components/Monogram';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { TrendLine } from '../../../components/TrendLine';
import { useIsCramped } from '../../../components/use-is-cramped';
import { dotted } from '../../../i18n/medicine-text';
import { size, space, useLook } from '../../../theme';
import type { TriageText } from '../hooks/use-triage-text';
import { STATUS_LOOKS } from './status-look';

interface PatientRowProps {
  item: RosterItem;
  text: TriageText;
  onOpen(patientId: string): void;
}

export const PatientRow = memo(function PatientRow({ item, text, onOpen }: PatientRowProps) {
  const { t } = useTranslation('roster');
  const { largeText } = useLook();
  const cramped = useIsCramped();
  const { patientId, status, findings, adherence, spark } = item;
  const lapsed = isLowAdherence(adherence);
  const otherReasons = dotted(
    findings[1] && text.finding(findings[1]),
    findings.length > 2 && t('reason.more', { count: findings.length - 2 }),
    findings.length > 0 && lapsed && text.adherence(adherence),
  );
  return (
    <Tappable style={styles.row} onPress={() => onOpen(patientId)}>
      {!largeText && <Monogram name={item.displayName} />}
      <Column fill gap="xxs">
        <Row>
          <Column fill gap="xxs">
            <Row wrap style={styles.name}>
              <Text variant="strong">{item.displayName}</Text>
              {item.reviewed && <Pill label={t('review.done')} icon={Check} />}
            </Row>
            <Text variant="label" color={STATUS_LOOKS[status].tone}>
              {text.headline(item)}
            </Text>
          </Column>
          {spark && spark.values.length > 1 && !cramped && (
            <TrendLine
              values={spark.values}
              color={MEASURES[spark.type].color}
              width={size.mainButton}
              height={space.sm + spark.swing * size.icon}
            />
          )}
        </Row>
        {otherReasons ? (
          <Text variant="caption" color="danger">
            {otherReasons}
          </Text>
        ) : null}
        {item.quiet && status === 'needs_attention' && (
          <Text variant="label" color="caution">
            {text.quiet(item)}
          </Text>
        )}
        <Text variant="caption" color="quiet">
          {dotted(lapsed ? text.untaken(adherence) : text.adherence(adherence), text.synced(item))}
        </Text>
      </Column>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  name: { rowGap: space.xxs },
});
