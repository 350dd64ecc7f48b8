import type { LucideIcon } from 'lucide-react-native';
import { useLook, type ColorName } from '../theme';
import { GlyphTile } from './Glyph';
import { Row } from './Layout';
import { Panel } from './Panel';
import { Text } from './Text';

interface ExplanationProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  paragraphs: string[];
}

/** A panel of prose under an icon and a heading. */
export function Explanation({ icon, color, title, paragraphs }: ExplanationProps) {
  const { largeText } = useLook();
  return (
    <Panel gap="sm">
      <Row gap="md">
        {!largeText && <GlyphTile icon={icon} color={color} />}
        <Text variant="section" role="heading">
          {title}
        </Text>
      </Row>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} variant="detail" color="quiet">
          {paragraph}
        </Text>
      ))}
    </Panel>
  );
}
