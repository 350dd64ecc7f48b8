import { isMedicineDose, type Dose, type Instant, type Zone } from '@daykeel/domain';
import { Column, Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useMedicineText } from '../../../components/use-medicine-text';
import { dotted } from '../../../i18n/medicine-text';
import { space } from '../../../theme';
import { phaseOf } from '../dose-phase';
import { useAnswerText } from '../hooks/use-answer-text';
import { DoseStatusPill } from './DoseStatusPill';

interface DoseRecordRowProps {
  dose: Dose;
  /** Its time, its name or both, as the list needs. */
  title: string;
  zone: Zone;
  now: Instant;
  onPress?: () => void;
}

/** What became of one dose, with no way to answer it. */
export function DoseRecordRow({ dose, title, zone, now, onPress }: DoseRecordRowProps) {
  const facts = dotted(useMedicineText().dosage(dose), useAnswerText(dose, zone));
  const row = (
    <Column gap="xxs" style={{ paddingVertical: space.md }}>
      <Row wrap justify="space-between">
        <Text weight="Medium">{title}</Text>
        <DoseStatusPill phase={phaseOf(dose, now)} task={!isMedicineDose(dose)} />
      </Row>
      {facts ? (
        <Text variant="caption" color="quiet">
          {facts}
        </Text>
      ) : null}
    </Column>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
}
