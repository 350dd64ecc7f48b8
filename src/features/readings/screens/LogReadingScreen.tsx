import { isScannedType } from '@daykeel/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AfterPaint } from '../../../components/AfterPaint';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { MEASURE_ORDER } from '../../../components/measures';
import { useMeasureText } from '../../../components/use-measure-text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { ReadingEditor } from '../components/ReadingEditor';
import { RecentReadings } from '../components/RecentReadings';

export function LogReadingScreen({ navigation, route }: ScreenProps<'LogReading'>) {
  const { t } = useTranslation('readings');
  const text = useMeasureText();
  // A link can carry any text as the type.
  const type = MEASURE_ORDER.find(known => known === route.params?.type) ?? 'bp';

  return (
    <ReadingEditor
      autoFocus
      title={t('log.title')}
      type={type}
      above={
        <ChoiceChips
          label={t('log.measure')}
          options={MEASURE_ORDER.map(value => ({ value, label: text.name(value) }))}
          value={type}
          onChange={chosen => navigation.setParams({ type: chosen })}
        />
      }
      below={
        isScannedType(type) && (
          <ActionButton
            label={t('log.scan')}
            icon={ScanLine}
            kind="tinted"
            onPress={() => navigation.navigate('ScanDevice', { type })}
          />
        )
      }
      onDone={() => navigation.goBack()}
    >
      <AfterPaint>
        <RecentReadings type={type} />
      </AfterPaint>
    </ReadingEditor>
  );
}
