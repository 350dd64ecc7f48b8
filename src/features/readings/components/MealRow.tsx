import { MEAL_TAGS, type MealTag } from '@daykeel/domain';
import Utensils from 'lucide-react-native/icons/utensils';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceSheet';
import { useMeasureText } from '../../../components/use-measure-text';
import type { ReadingForm } from '../hooks/use-reading-form';

export function MealRow({ form }: { form: ReadingForm }) {
  const { t } = useTranslation('readings');
  const text = useMeasureText();
  const { field } = useController({ control: form.control, name: 'mealTag' });
  return (
    <ChoiceRow<MealTag | null>
      icon={Utensils}
      label={t('form.meal')}
      options={[
        ...MEAL_TAGS.map(value => ({ value, label: text.mealTag(value) })),
        { value: null, label: t('form.noMeal') },
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
