import type { Medicine } from '@daykeel/domain';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { GlyphTile } from '../../../../components/Glyph';
import { Column, Row } from '../../../../components/Layout';
import { Panel } from '../../../../components/Panel';
import { Text } from '../../../../components/Text';
import { useMedicineText } from '../../../../components/use-medicine-text';
import { dotted } from '../../../../i18n/medicine-text';
import { useDoseActions } from '../../../../services/doses/use-doses';
import { useLook } from '../../../../theme';
import { useSupplyText } from '../../hooks/use-supply-text';
import { useUndoable } from '../../hooks/use-undoable';

export function SupplyPanel({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation('medicines');
  const { largeText } = useLook();
  const { refill } = useDoseActions();
  const text = useMedicineText();
  const perform = useUndoable();
  const supply = useSupplyText(medicine);
  if (!supply || !medicine.supply) return null;

  const { refillAmount } = medicine.supply;
  const amount = text.amount(refillAmount, medicine.doseUnit);
  const outlook = dotted(supply.low && t('supply.low'), supply.runsOut);
  return (
    <Panel role="group" aria-label={t('supply.title')}>
      <Row gap="md">
        {!largeText && <GlyphTile icon={Package} color={supply.low ? 'caution' : 'action'} />}
        <Column fill>
          <Text variant="section">{supply.left}</Text>
          {outlook ? (
            <Text variant="detail" color={supply.low ? 'caution' : 'quiet'}>
              {outlook}
            </Text>
          ) : null}
        </Column>
      </Row>
      <ActionButton
        kind="tinted"
        label={t('supply.refill', { amount })}
        onPress={() =>
          perform(t('supply.refilled', { amount, name: medicine.name }), () =>
            refill(medicine.id, refillAmount),
          )
        }
      />
    </Panel>
  );
}
