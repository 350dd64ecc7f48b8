import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Siren from 'lucide-react-native/icons/siren';

export const ALARM_LOOKS = {
  emergency: { icon: Siren, tone: 'danger' },
  crisis: { icon: HeartHandshake, tone: 'action' },
} as const;
