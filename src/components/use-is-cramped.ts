import { useWindowDimensions } from 'react-native';
import { useLook } from '../theme';

const ROOMY_WIDTH = 370;

/** The phone is narrow, or its text is large for its width. */
export function useIsCramped(): boolean {
  const { width } = useWindowDimensions();
  return width / useLook().textScale < ROOMY_WIDTH;
}
