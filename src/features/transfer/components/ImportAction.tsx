import { localDateOf, namedZone } from '@daykeel/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import type { FileImportFlow } from '../hooks/use-file-import';

/** The main button: choose a file, add its readings, then look at them. */
export function ImportAction({ flow, online }: { flow: FileImportFlow; online: boolean }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const stack = useStack();
  const { clock } = usePorts();
  const { attempt, result } = flow;

  if (result?.id && result.taken) {
    const date = localDateOf(Date.parse(result.taken.last), namedZone(clock.timeZone()));
    const params = { type: result.found[0]?.type, length: 'week', date } as const;
    return (
      <ActionButton
        height="main"
        icon={ChartLine}
        label={t('import.done.chart')}
        onPress={() => stack.popTo('Home', { screen: 'Charts', params })}
      />
    );
  }
  return result?.added ? (
    <ActionButton
      height="main"
      label={t('import.preview.confirm', {
        count: result.added,
        number: format.number(result.added),
      })}
      disabled={!online}
      onPress={flow.confirm}
    />
  ) : (
    <ActionButton
      height="main"
      icon={FileUp}
      label={t(attempt ? 'import.chooseAnother' : 'import.choose')}
      disabled={!online}
      onPress={() => void flow.choose()}
    />
  );
}
