import { isLowAdherence, type Finding, type RosterItem } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import PillIcon from 'lucide-react-native/icons/pill';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Glyph, GlyphTile } from '../../../../components/Glyph';
import { Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { MEASURES } from '../../../../components/measures';
import { RowGroup } from '../../../../components/Panel';
import { Pill } from '../../../../components/Pill';
import { Text } from '../../../../components/Text';
import { useMeasureText } from '../../../../components/use-measure-text';
import { space, useLook, type ColorName } from '../../../../theme';
import { useTriageText } from '../../hooks/use-triage-text';
import { STATUS_LOOKS } from '../status-look';

interface StatusPanelProps {
  summary: RosterItem;
  onOpenChart(finding: Finding): void;
}

/** The patient's group, and every reason for it. */
export function StatusPanel({ summary, onOpenChart }: StatusPanelProps) {
  const { t } = useTranslation('roster');
  const { largeText } = useLook();
  const text = useTriageText();
  const measures = useMeasureText();
  const { status, adherence } = summary;
  const { tone, icon } = STATUS_LOOKS[status];
  const tile = (look: { icon: LucideIcon; color: ColorName }) => <GlyphTile {...look} />;
  return (
    <RowGroup>
      <Row wrap justify="space-between" style={{ paddingVertical: space.lg }}>
        <Row style={{ maxWidth: '100%' }}>
          {!largeText && <Glyph icon={icon} color={tone} />}
          <Text variant="section" color={tone} role="heading">
            {t(`status.${status}`)}
          </Text>
        </Row>
        {summary.reviewed ? (
          <Pill label={t('review.done')} icon={Check} />
        ) : (
          <Text variant="caption" color="quiet">
            {t('lastWeek')}
          </Text>
        )}
      </Row>
      {summary.findings.map(finding => (
        <ListRow
          key={finding.type + finding.flag}
          leading={tile(MEASURES[finding.type])}
          title={text.finding(finding)}
          detail={measures.name(finding.type)}
          onPress={() => onOpenChart(finding)}
        />
      ))}
      {isLowAdherence(adherence) && (
        <ListRow
          leading={tile({ icon: PillIcon, color: 'action' })}
          title={text.untaken(adherence)}
          detail={text.adherence(adherence)}
        />
      )}
      {summary.quiet && (
        <ListRow
          leading={tile({ icon: STATUS_LOOKS.gone_quiet.icon, color: 'caution' })}
          title={text.quiet(summary)}
          detail={t('reason.quietDetail')}
        />
      )}
      {status === 'stable' && (
        <ListRow
          leading={tile({ icon: Check, color: 'good' })}
          title={text.calm(summary)}
          detail={text.adherence(adherence)}
        />
      )}
    </RowGroup>
  );
}
