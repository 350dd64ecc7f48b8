import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { RoundButton } from '../../../components/RoundButton';
import { useFormat } from '../../../i18n/WordingProvider';
import type { PickedFile } from '../../../platform/files';

const KILO = 1024;

export function ChosenFile({ file, onClose }: { file: PickedFile; onClose?: () => void }) {
  const { t } = useTranslation(['transfer', 'common']);
  const format = useFormat();
  const kilobytes = Math.ceil(file.size / KILO);
  return (
    <RowGroup>
      <ListRow
        leading={<GlyphTile icon={FileSpreadsheet} color="good" />}
        title={file.name}
        detail={
          kilobytes < KILO
            ? t('import.kilobytes', { size: format.number(kilobytes) })
            : t('import.megabytes', { size: format.number(kilobytes / KILO, 1) })
        }
        trailing={onClose && <RoundButton icon={X} label={t('common:close')} onPress={onClose} />}
      />
    </RowGroup>
  );
}
