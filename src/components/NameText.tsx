import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { space, useLook, widthOfLetters } from '../theme';
import { Text } from './Text';

/** A page's margins and a card's padding. */
const MARGINS = 4 * space.lg;

interface NameTextProps {
  name: string;
  /** The width of whatever shares its line. */
  beside?: number;
}

/** A name in a card. Large text stops growing where its longest word would have to break. */
export function NameText({ name, beside = 0 }: NameTextProps) {
  const { font, largeText } = useLook();
  const room = useSafeAreaFrame().width - MARGINS - beside;
  const fitting = Math.floor(room / widthOfLetters(longestWordIn(name), 1));
  const isTooWide = largeText && fitting < font('strong').fontSize;
  return (
    <Text
      variant="strong"
      style={isTooWide && { fontSize: Math.max(fitting, font('subtitle').fontSize) }}
    >
      {name}
    </Text>
  );
}

/** In letters. */
export const longestWordIn = (text: string): number =>
  Math.max(...text.split(/\s+/).map(word => word.length));
