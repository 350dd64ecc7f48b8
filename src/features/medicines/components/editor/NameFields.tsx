import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field } from '../../../../components/Field';
import { Column, Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/Panel';
import { Text } from '../../../../components/Text';
import { useProblemText } from '../../../../i18n/use-problem-text';
import { useLook } from '../../../../theme';
import { readDrugName } from '../../forms/drug-name';
import type { MedicineForm } from '../../forms/medicine-form';
import { useDrugSuggestions, type Drug } from '../../hooks/use-drug-suggestions';
import { PhotoButton } from './PhotoButton';

const SUGGESTIONS_SHOWN = 5;
const OWN_LINE = { width: '100%' } as const;

/** The name, with suggestions while it is typed, and the photo beside it. */
export function NameFields({ form, autoFocus }: { form: MedicineForm; autoFocus: boolean }) {
  const { t } = useTranslation('medicines');
  const { largeText } = useLook();
  const problemText = useProblemText();
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const photo = useController({ control: form.control, name: 'photo' }).field;
  const [query, setQuery] = useState('');
  const suggestions = useDrugSuggestions(query).slice(0, SUGGESTIONS_SHOWN);

  // Suggestions go once the person has moved on. On blur would be too soon: mid-tap, all would shift.
  useEffect(() => {
    const watching = form.watch((_, { name }) => {
      if (name && name !== 'name' && name !== 'rxcui') setQuery('');
    });
    return watching.unsubscribe;
  }, [form]);

  function type(name: string) {
    field.onChange(name);
    form.setValue('rxcui', null);
    setQuery(name);
  }

  function choose(drug: Drug) {
    const { name, strength, unit } = readDrugName(drug.name);
    // One tablet is a fair start; one unit of insulin or one millilitre is not.
    const isMeasured = unit === 'unit' || unit === 'mL';
    if (isMeasured && unit !== form.getValues('doseUnit')) form.setValue('doseAmount', '');
    form.setValue('rxcui', drug.rxcui);
    form.setValue('strength', strength);
    form.setValue('doseUnit', unit);
    field.onChange(name);
    setQuery('');
    Keyboard.dismiss();
  }

  const photoButton = <PhotoButton key="photo" value={photo.value} onChange={photo.onChange} />;
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {t('editor.name')}
      </Text>
      <Row wrap align="flex-start">
        <Column fill={!largeText} style={largeText && OWN_LINE}>
          <Field
            ref={field.ref}
            label={t('editor.name')}
            labelHidden
            autoFocus={autoFocus}
            autoCorrect={false}
            returnKeyType="done"
            value={field.value}
            error={problemText(fieldState.error?.message)}
            onChangeText={type}
            onSubmitEditing={() => setQuery('')}
          />
        </Column>
        {!largeText && photoButton}
        {suggestions.length > 0 && (
          <Column gap="xs" role="group" aria-label={t('editor.suggestions')} style={OWN_LINE}>
            <RowGroup>
              {suggestions.map(drug => (
                <ListRow
                  key={drug.rxcui}
                  icon={Search}
                  title={drug.name}
                  trailing={false}
                  onPress={() => choose(drug)}
                />
              ))}
            </RowGroup>
            <Text variant="caption" color="quiet">
              {t('editor.suggestionSource')}
            </Text>
          </Column>
        )}
        {largeText && photoButton}
      </Row>
    </Column>
  );
}
