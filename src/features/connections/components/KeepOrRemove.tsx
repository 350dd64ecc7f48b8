import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { Glyph } from '../../../components/Glyph';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { size } from '../../../theme';

const CHOICES = ['keep', 'remove'] as const;
type Choice = (typeof CHOICES)[number];

interface KeepOrRemoveProps {
  confirmLabel: string;
  busy?: boolean;
  error?: unknown;
  onConfirm(readings: Choice): void;
}

/** Asks what becomes of the imported readings when a connection ends. */
export function KeepOrRemove({ confirmLabel, busy, error, onConfirm }: KeepOrRemoveProps) {
  const { t } = useTranslation('connections');
  const [chosen, setChosen] = useState<Choice>('keep');
  return (
    <>
      <Text color="quiet">{t('ending.question')}</Text>
      <View role="radiogroup" aria-label={t('ending.question')}>
        <RowGroup>
          {CHOICES.map(choice => {
            const checked = choice === chosen;
            return (
              <ListRow
                key={choice}
                role="radio"
                aria-checked={checked}
                title={t(`ending.${choice}`)}
                detail={t(`ending.${choice}Detail`)}
                trailing={
                  <Glyph
                    icon={checked ? CircleCheck : Circle}
                    color={checked ? 'action' : 'quiet'}
                    size={size.iconLarge}
                  />
                }
                onPress={() => setChosen(choice)}
              />
            );
          })}
        </RowGroup>
      </View>
      <FailureBanner error={error} />
      <ActionButton
        label={confirmLabel}
        tone="danger"
        height="main"
        busy={busy}
        onPress={() => onConfirm(chosen)}
      />
    </>
  );
}
