import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';

const POINTS = [
  { key: 'see', icon: Eye },
  { key: 'do', icon: NotebookPen },
  { key: 'private', icon: Lock },
  { key: 'control', icon: Unlink },
] as const;

/** What linking means, in plain words. */
export function SharedSummary() {
  const { t } = useTranslation('sharing');
  return (
    <RowGroup>
      {POINTS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`shared.${key}.title`)}
          detail={t(`shared.${key}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
