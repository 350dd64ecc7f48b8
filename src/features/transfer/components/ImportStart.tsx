import FileUp from 'lucide-react-native/icons/file-up';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { EarlierImports } from './EarlierImports';

export function ImportStart() {
  const { t } = useTranslation('transfer');
  return (
    <>
      <EmptyState
        icon={FileUp}
        title={t('import.start.title')}
        message={t('import.start.message')}
      />
      <RowGroup>
        <ListRow
          icon={Smartphone}
          title={t('import.start.apps')}
          detail={t('import.start.appsDetail')}
        />
        <ListRow
          icon={Table}
          title={t('import.start.sheet')}
          detail={t('import.start.sheetDetail')}
        />
      </RowGroup>
      <EarlierImports />
    </>
  );
}
