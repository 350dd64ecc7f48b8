import type { ReadingType } from '@daykeel/domain';
import type { TextStyle } from './typesetter';

/** The app's light colours, as inks. Sizes are in points. */
export const INK = {
  paper: '#FFFFFF',
  line: '#E2E5EB',
  text: '#0B1220',
  quiet: '#5C6475',
  action: '#006BCC',
  good: '#08744F',
  goodTint: '#E5F7EF',
  danger: '#C01737',
  dangerTint: '#FDECEF',
  seaStart: '#0099FF',
  seaEnd: '#1BC5BD',
  sun: '#FFC24B',
};

export const MEASURE_INK: Record<ReadingType, string> = {
  bp: '#7C4DEB',
  glucose: '#0B8F8A',
  pulse: '#DB3A7B',
  heart_rate: '#DB3A7B',
  sleep: '#4257D6',
  steps: '#0088E8',
  spo2: '#0088E8',
  weight: '#D96410',
  temperature: '#D96410',
};

export const MARGIN = 36;
export const GAP = 10;
export const PADDING = 12;

export const TEXT = {
  title: { size: 22, weight: '700Bold', color: INK.text },
  figure: { size: 17, weight: '700Bold', color: INK.text },
  section: { size: 12, weight: '700Bold', color: INK.text },
  heading: { size: 10, weight: '600SemiBold', color: INK.text },
  strong: { size: 9, weight: '600SemiBold', color: INK.text },
  body: { size: 9, weight: '400Regular', color: INK.text },
  caption: { size: 8, weight: '400Regular', color: INK.quiet },
  small: { size: 7, weight: '400Regular', color: INK.quiet },
  warning: { size: 8, weight: '600SemiBold', color: INK.danger },
} satisfies Record<string, TextStyle>;
