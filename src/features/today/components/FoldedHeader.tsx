import { isMedicineDose } from '@daykeel/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { size, space, useLook } from '../../../theme';
import { DoseStatusPill } from '../../medicines/components/DoseStatusPill';
import type { TimeGroup } from '../time-groups';

interface FoldedHeaderProps {
  group: TimeGroup;
  title: string;
  expanded: boolean;
  onToggle(): void;
}

/** An answered group in one line, which opens to show its doses. */
export function FoldedHeader({
  group: { doses, phase },
  title,
  expanded,
  onToggle,
}: FoldedHeaderProps) {
  const { t } = useTranslation('today');
  const { largeText } = useLook();
  const onlyMedicines = doses.every(isMedicineDose);
  const skipped = doses.filter(({ status }) => status === 'skipped').length;
  return (
    <Tappable aria-expanded={expanded} style={styles.header} onPress={onToggle}>
      <Row fill wrap>
        <Text variant="section">{title}</Text>
        <Text variant="detail" color="quiet" style={largeText ? styles.ownLine : styles.summary}>
          {doses.length === 1
            ? doses[0]?.name
            : t(onlyMedicines ? 'medicines' : 'items', { count: doses.length })}
        </Text>
        {phase === 'skipped' && skipped < doses.length ? (
          <Pill label={t('someSkipped', { count: skipped })} />
        ) : (
          <DoseStatusPill phase={phase} task={!onlyMedicines} />
        )}
      </Row>
      <Glyph icon={expanded ? ChevronUp : ChevronDown} color="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
  summary: { flexGrow: 1, flexBasis: size.hero },
  ownLine: { width: '100%' },
});
