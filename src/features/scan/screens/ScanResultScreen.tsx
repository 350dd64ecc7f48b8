import {
  doubtfulFields,
  entryOfScan,
  unitChoiceFor,
  unitOf,
  unitsOf,
  type ReadingUnit,
} from '@daykeel/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { Placeholder } from '../../../components/Placeholder';
import { useFormat } from '../../../i18n/WordingProvider';
import { navigationRoot } from '../../../navigation/navigation-ref';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useUser } from '../../../services/session/use-session';
import { ReadingEditor } from '../../readings/components/ReadingEditor';
import { ConfidenceHint, FailureNotice } from '../components/ScanBanners';
import { ScanPhoto } from '../components/ScanPhoto';
import { UnitCheck } from '../components/UnitCheck';
import { useScan } from '../hooks/use-scan';

export function ScanResultScreen({ navigation, route }: ScreenProps<'ScanResult'>) {
  const { photo, type: asked } = route.params;
  const { t } = useTranslation('scan');
  const format = useFormat();
  const user = useUser();
  const scan = useScan(photo, asked);
  const [chosenUnit, setChosenUnit] = useState<ReadingUnit>();
  const picture = (
    <ScanPhoto photo={photo} place={scan?.result?.place} onRetake={() => navigation.goBack()} />
  );

  if (!scan) {
    return (
      <Page title={t('result.title')}>
        {picture}
        <Banner urgent icon={ScanLine} title={t('result.reading')} />
        <Placeholder />
      </Page>
    );
  }

  const { result, failure } = scan;
  const type = result?.type ?? asked;
  const units = unitsOf(type);
  const unit = chosenUnit ?? result?.unit ?? unitOf(type, user);
  const doubtful = result ? doubtfulFields(result) : [];

  // In two steps, so that Log reading is in view if it has to ask about anything typed there.
  function leave() {
    navigation.popTo('LogReading', undefined, { merge: true });
    navigationRoot.goBack();
  }

  return (
    <ReadingEditor
      title={t('result.title')}
      saveLabel={result && t('result.confirm')}
      type={type}
      initial={result && entryOfScan(result, format)}
      units={unitChoiceFor(unit)}
      doubtful={doubtful.filter(field => field !== 'unit')}
      photo={result && photo}
      above={
        <>
          {picture}
          {result ? (
            <ConfidenceHint result={result} />
          ) : (
            <FailureNotice failure={failure} type={type} />
          )}
        </>
      }
      below={
        units.length > 1 && (
          <UnitCheck
            units={units}
            unit={unit}
            doubtful={!chosenUnit && doubtful.includes('unit')}
            onChange={setChosenUnit}
          />
        )
      }
      onDone={leave}
    />
  );
}
