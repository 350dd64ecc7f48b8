import type { RosterStatus } from '@daykeel/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const STATUS_LOOKS = {
  needs_attention: { tone: 'danger', icon: TriangleAlert },
  gone_quiet: { tone: 'caution', icon: Hourglass },
  stable: { tone: 'good', icon: CircleCheck },
} as const satisfies Record<RosterStatus, object>;
