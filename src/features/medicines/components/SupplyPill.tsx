import type { Medicine } from '@daykeel/domain';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pill } from '../../../components/Pill';
import { useSupplyText } from '../hooks/use-supply-text';

export function SupplyPill({ medicine }: { medicine: Medicine }) {
  const supply = useSupplyText(medicine);
  if (!supply) return null;
  return supply.low ? (
    <Pill label={supply.left} tone="caution" icon={TriangleAlert} />
  ) : (
    <Pill label={supply.left} icon={Package} />
  );
}
