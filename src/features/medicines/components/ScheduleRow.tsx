import { timingOf, type LocalDate, type Medicine, type Schedule } from '@daykeel/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { NameText } from '../../../components/NameText';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useMedicineText } from '../../../components/use-medicine-text';
import { dotted } from '../../../i18n/medicine-text';
import { size, space, useLook } from '../../../theme';
import { CoursePill } from './CoursePill';
import { SubjectTile } from './SubjectTile';

interface ScheduleRowProps {
  /** Absent for a reading or activity reminder. */
  medicine?: Medicine;
  schedule: Schedule | undefined;
  today: LocalDate;
  /** On the care side: whose photo it is. */
  patientId?: string;
  /** More pills, after the one for its dates. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A medicine or a task, with its photo and its schedule in one sentence. */
export function ScheduleRow({
  medicine,
  schedule,
  today,
  patientId,
  children,
  onPress,
}: ScheduleRowProps) {
  const text = useMedicineText();
  const { largeText } = useLook();
  const tile = (
    <SubjectTile
      medicine={medicine}
      schedule={schedule}
      patientId={patientId}
      size={size.control}
    />
  );
  const row = (
    <Row gap="md" style={{ paddingVertical: space.md }}>
      {!largeText && tile}
      <Column fill gap="xs">
        {largeText && Boolean(medicine?.photoUri) && tile}
        <Row wrap align="baseline" style={{ rowGap: 0 }}>
          <NameText name={medicine?.name ?? schedule?.title ?? ''} />
          {medicine?.strength ? (
            <Text variant="label" color="quiet">
              {text.strength(medicine.strength)}
            </Text>
          ) : null}
        </Row>
        <Text variant="detail" color="quiet">
          {dotted(schedule && text.schedule(timingOf(schedule), medicine), medicine?.instruction)}
        </Text>
        <Row wrap gap="xs">
          {schedule && <CoursePill schedule={schedule} today={today} />}
          {children}
        </Row>
      </Column>
      {onPress && !largeText && <Glyph icon={ChevronRight} color="quiet" directional />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
}
