import type { Medicine, Schedule } from '@daykeel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Footprints from 'lucide-react-native/icons/footprints';
import Pill from 'lucide-react-native/icons/pill';
import Pipette from 'lucide-react-native/icons/pipette';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import Wind from 'lucide-react-native/icons/wind';
import { memo } from 'react';
import { GlyphTile } from '../../../components/Glyph';
import { MEASURES } from '../../../components/measures';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { size as sizes } from '../../../theme';

const UNIT_ICONS = new Map<string, LucideIcon>([
  ['tablet', Tablets],
  ['unit', Syringe],
  ['injection', Syringe],
  ['mL', Pipette],
  ['drop', Pipette],
  ['puff', Wind],
  ['spray', SprayCan],
  ['patch', Bandage],
]);

const COLORS = ['activity', 'pressure', 'glucose', 'weight', 'heart', 'sleep'] as const;

interface SubjectTileProps {
  medicine?: Medicine;
  schedule?: Schedule;
  /** On the care side: whose photo it is. */
  patientId?: string;
  size?: number;
}

/** A medicine's photo, or else an icon for its form in a colour that stays its own; a task's icon. */
export const SubjectTile = memo(function SubjectTile({
  medicine,
  schedule,
  patientId,
  size = sizes.iconTile,
}: SubjectTileProps) {
  if (!medicine) {
    return schedule?.readingType ? (
      <GlyphTile {...MEASURES[schedule.readingType]} size={size} />
    ) : (
      <GlyphTile icon={Footprints} color="activity" size={size} />
    );
  }
  const color = COLORS[parseInt(medicine.id.slice(-4), 16) % COLORS.length];
  const tile = (
    <GlyphTile icon={UNIT_ICONS.get(medicine.doseUnit) ?? Pill} color={color} size={size} />
  );
  if (!medicine.photoUri) return tile;
  return (
    <StoredPhoto
      photoUri={medicine.photoUri}
      patientId={patientId}
      style={{ width: size, height: size }}
      fallback={tile}
    />
  );
});
