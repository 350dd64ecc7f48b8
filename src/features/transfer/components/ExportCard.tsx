import type { LocalDate } from '@daykeel/domain';
import FileHeart from 'lucide-react-native/icons/file-heart';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PillIcon from 'lucide-react-native/icons/pill';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { GlyphTile } from '../../../components/Glyph';
import { Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLook } from '../../../theme';
import { useShareFile } from '../hooks/use-share-file';

const CSV = { format: 'CSV', extension: 'csv', mimeType: 'text/csv' };
const FHIR = { format: 'FHIR', extension: 'json', mimeType: 'application/json' };

const EXPORTS = {
  readings: { icon: FileSpreadsheet, color: 'glucose', ...CSV },
  doses: { icon: PillIcon, color: 'action', ...CSV },
  record: { icon: FileHeart, color: 'heart', ...FHIR },
} as const;

interface ExportCardProps {
  kind: keyof typeof EXPORTS;
  /** The first day to include; all of them without it. */
  from: LocalDate | undefined;
  today: LocalDate;
  disabled: boolean;
}

export function ExportCard({ kind, from, today, disabled }: ExportCardProps) {
  const { t } = useTranslation('transfer');
  const { largeText } = useLook();
  const share = useShareFile();
  const { icon, color, format, extension, mimeType } = EXPORTS[kind];
  return (
    <Panel>
      <Row gap="md">
        {!largeText && <GlyphTile icon={icon} color={color} />}
        <Row fill wrap justify="space-between">
          <Text variant="section" role="heading">
            {t(`export.${kind}.title`)}
          </Text>
          <Pill label={format} />
        </Row>
      </Row>
      <Text variant="detail" color="quiet">
        {t(`export.${kind}.detail`)}
      </Text>
      <ActionButton
        kind="tinted"
        height="compact"
        icon={Share}
        label={t(`export.${kind}.share`)}
        busy={share.isPending}
        disabled={disabled}
        onPress={() =>
          share.mutate({
            url: `/exports/${kind}.${extension}`,
            params: { from },
            fileName: `Daykeel_${kind}_${today}.${extension}`,
            mimeType,
          })
        }
      />
    </Panel>
  );
}
