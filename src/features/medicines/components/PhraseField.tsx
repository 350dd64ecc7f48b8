import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Field } from '../../../components/Field';

const LONGEST_PHRASE = 200;

interface PhraseFieldProps {
  label: string;
  suggestions: string[];
  value: string;
  onChange(phrase: string): void;
}

/** A few words, picked from the usual ones or typed. */
export function PhraseField({ label, suggestions, value, onChange }: PhraseFieldProps) {
  const { t } = useTranslation('medicines');
  return (
    <>
      <Field label={label} value={value} maxLength={LONGEST_PHRASE} onChangeText={onChange} />
      <ChoiceChips
        wrap
        label={t('editor.suggestions')}
        options={suggestions.map(phrase => ({ value: phrase, label: phrase }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
