import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { space, useLook } from '../../../theme';

interface CheckItemProps {
  name: 'notifications' | 'exactAlarms' | 'battery' | 'zone';
  icon: LucideIcon;
  good: boolean;
  onFix(): void;
}

/** One of the phone's settings, with its fix while it is wrong. */
export function CheckItem({ name, icon, good, onFix }: CheckItemProps) {
  const { t } = useTranslation('reminders');
  const { largeText } = useLook();
  return (
    <Column gap="md" style={{ paddingVertical: space.md }}>
      <Row gap="md">
        {!largeText && <GlyphTile icon={icon} color={good ? 'action' : 'caution'} />}
        <Row fill wrap justify="space-between">
          <Text variant="strong">{t(`check.${name}.title`)}</Text>
          {good ? (
            <Pill tone="good" icon={Check} label={t(`check.${name}.good`)} />
          ) : (
            <Pill tone="caution" icon={TriangleAlert} label={t(`check.${name}.bad`)} />
          )}
        </Row>
      </Row>
      {!good && (
        <>
          <Text variant="detail" color="quiet">
            {t(`check.${name}.advice`)}
          </Text>
          <ActionButton kind="tinted" label={t(`check.${name}.fix`)} onPress={onFix} />
        </>
      )}
    </Column>
  );
}
