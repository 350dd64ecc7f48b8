import type { ReadingType } from '@daykeel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import type { ColorName } from '../theme';

/** How each measure looks wherever it appears. */
export const MEASURES: Record<ReadingType, { icon: LucideIcon; color: ColorName }> = {
  bp: { icon: Gauge, color: 'pressure' },
  glucose: { icon: Droplet, color: 'glucose' },
  weight: { icon: Weight, color: 'weight' },
  pulse: { icon: Heart, color: 'heart' },
  heart_rate: { icon: HeartPulse, color: 'heart' },
  sleep: { icon: Moon, color: 'sleep' },
  steps: { icon: Footprints, color: 'activity' },
  spo2: { icon: Wind, color: 'activity' },
  temperature: { icon: Thermometer, color: 'weight' },
};

/** The order in which measures are offered: the most often typed first. */
export const MEASURE_ORDER = Object.keys(MEASURES) as ReadingType[];
