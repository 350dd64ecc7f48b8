import type { ReadingUnit } from '@daykeel/domain';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useMeasureText } from '../../../components/use-measure-text';
import { useStack } from '../../../navigation/screen-types';

export function OtherUnitHint({ unit }: { unit: ReadingUnit }) {
  const { t } = useTranslation('readings');
  const stack = useStack();
  const text = useMeasureText();
  return (
    <Banner
      icon={Ruler}
      title={t('form.otherUnit', { unit: text.unitName(unit) })}
      action={{ label: t('form.changeUnit'), onPress: () => stack.navigate('Settings') }}
    />
  );
}
