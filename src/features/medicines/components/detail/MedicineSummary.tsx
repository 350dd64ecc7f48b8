import { timingOf, type Medicine, type Schedule } from '@daykeel/domain';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Plane from 'lucide-react-native/icons/plane';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../../../components/Glyph';
import { Column, Row } from '../../../../components/Layout';
import { Panel } from '../../../../components/Panel';
import { Pill } from '../../../../components/Pill';
import { Text } from '../../../../components/Text';
import { useMedicineText } from '../../../../components/use-medicine-text';
import { useToday } from '../../../../services/use-today';
import { size, useLook } from '../../../../theme';
import { useNextDoseText } from '../../hooks/use-next-dose-text';
import { CoursePill } from '../CoursePill';
import { MedicinePhoto } from '../MedicinePhoto';
import { SubjectTile } from '../SubjectTile';

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      {!useLook().largeText && <Glyph icon={icon} color="action" />}
      <Text variant="label">{text}</Text>
    </Row>
  );
}

interface MedicineSummaryProps {
  medicine: Medicine;
  /** Absent once the medicine is deleted. */
  schedule: Schedule | undefined;
}

export function MedicineSummary({ medicine, schedule }: MedicineSummaryProps) {
  const { t } = useTranslation('medicines');
  const { largeText } = useLook();
  const text = useMedicineText();
  const today = useToday();
  const next = useNextDoseText(medicine.id);
  const timing = schedule && timingOf(schedule);
  return (
    <Panel>
      <MedicinePhoto medicine={medicine} />
      <Row gap="md">
        {!largeText && !medicine.photoUri && (
          <SubjectTile medicine={medicine} size={size.mainButton} />
        )}
        <Column fill>
          <Text variant="heading" role="heading">
            {medicine.name}
          </Text>
          <Row wrap>
            {medicine.strength ? (
              <Text color="quiet">{text.strength(medicine.strength)}</Text>
            ) : null}
            {schedule && <CoursePill schedule={schedule} today={today} />}
            {!medicine.active && <Pill label={t('detail.deleted')} />}
          </Row>
        </Column>
      </Row>
      {timing && <Fact icon={Clock} text={text.schedule(timing, medicine)} />}
      {medicine.instruction ? <Fact icon={Utensils} text={medicine.instruction} /> : null}
      {timing?.homeZone ? <Fact icon={Plane} text={t('detail.onHomeTime')} /> : null}
      {next ? <Fact icon={BellRing} text={next} /> : null}
    </Panel>
  );
}
