import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Glyph } from '../../../components/Glyph';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

const ICONS = { up: TrendingUp, down: TrendingDown, level: MoveRight };

/** In quiet colours, since up is not bad and down is not good. */
export function ChangeLine({ direction, text }: { direction: keyof typeof ICONS; text: string }) {
  return (
    <Row>
      <Glyph icon={ICONS[direction]} color="quiet" />
      <Text variant="detail">{text}</Text>
    </Row>
  );
}
