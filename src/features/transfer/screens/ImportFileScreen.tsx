import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { useOnline } from '../../../services/use-online';
import { ChosenFile } from '../components/ChosenFile';
import { ImportAction } from '../components/ImportAction';
import { ImportDone } from '../components/ImportDone';
import { ImportFailure } from '../components/ImportFailure';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProgress } from '../components/ImportProgress';
import { ImportStart } from '../components/ImportStart';
import { OpenQuestion } from '../components/OpenQuestion';
import { useFileImport, type FileImportFlow } from '../hooks/use-file-import';
import { questionIn } from '../import-question';

function Step({ flow }: { flow: FileImportFlow }) {
  const { attempt, result, error } = flow;
  const question = questionIn(error);
  if (!attempt) return <ImportStart />;
  if (question) return <OpenQuestion question={question} onAnswer={flow.answer} />;
  if (error) {
    return (
      <ImportFailure
        error={error}
        wasSaving={Boolean(attempt.id)}
        onRetry={() => flow.answer({})}
      />
    );
  }
  if (!result) return <ImportProgress importId={attempt.id} sentShare={flow.sentShare} />;
  return result.id ? (
    <ImportDone id={result.id} result={result} onUndone={flow.startOver} />
  ) : (
    <ImportPreview result={result} />
  );
}

export function ImportFileScreen() {
  const { t } = useTranslation('transfer');
  const online = useOnline();
  const flow = useFileImport();
  const { attempt, result, error } = flow;
  const isWorking = attempt && !result && !error;
  const isSaving = isWorking && attempt.id;
  return (
    <Page
      title={t('import.title')}
      footer={!isWorking && !questionIn(error) && <ImportAction flow={flow} online={online} />}
    >
      {!online && <Banner tone="caution" icon={CloudOff} title={t('offline')} />}
      {attempt && (
        <ChosenFile file={attempt.file} onClose={isSaving ? undefined : flow.startOver} />
      )}
      <Step flow={flow} />
    </Page>
  );
}
