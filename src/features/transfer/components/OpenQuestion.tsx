import type { ImportAnswers, ImportQuestion } from '@daykeel/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { GlyphTile } from '../../../components/Glyph';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { size } from '../../../theme';
import { POSSIBLE_ANSWERS } from '../import-question';

interface OpenQuestionProps {
  question: ImportQuestion;
  onAnswer(answer: ImportAnswers): void;
}

export function OpenQuestion({ question: { answer, line, value }, onAnswer }: OpenQuestionProps) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  return (
    <>
      <Column gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
        <GlyphTile icon={answer === 'dateOrder' ? CalendarDays : Ruler} size={size.hero} />
        <Text variant="section" role="heading" centered>
          {t(`import.question.${answer}`)}
        </Text>
        <Text color="quiet" centered>
          {t('import.question.example', { line: format.number(line) })}
        </Text>
        <Text variant="heading" centered style={{ writingDirection: 'ltr' }}>
          {value}
        </Text>
      </Column>
      {POSSIBLE_ANSWERS[answer].map(choice => (
        <ActionButton
          key={choice}
          kind="tinted"
          height="main"
          label={t(`import.question.answers.${choice}`)}
          onPress={() => onAnswer({ [answer]: choice })}
        />
      ))}
    </>
  );
}
