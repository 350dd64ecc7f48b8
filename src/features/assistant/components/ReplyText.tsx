import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { BULLET } from '../answer-text';

function Paragraph({ text }: { text: string }) {
  const [lead = '', ...items] = `\n${text}`.split(`\n${BULLET} `).map(part => part.trim());
  if (items.length === 0)
    return (
      <Text variant="message" selectable>
        {text}
      </Text>
    );
  return (
    <Column gap="xs">
      {lead ? (
        <Text variant="message" weight="SemiBold">
          {lead}
        </Text>
      ) : null}
      {items.map((item, index) => (
        <Row key={index} align="flex-start">
          <Text variant="message" aria-hidden color="quiet" style={{ flexShrink: 0 }}>
            {BULLET}
          </Text>
          <Text variant="message" selectable>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** A reply's paragraphs and lists. Nothing in it is markup. A `framed` one ends in small print. */
export function ReplyText({ text, framed }: { text: string; framed: boolean }) {
  const paragraphs = text.split(/\n{2,}/);
  const framing = framed && paragraphs.length > 1 ? paragraphs.pop() : undefined;
  return (
    <Column gap="md">
      {paragraphs.map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
      {framing ? (
        <Text variant="caption" color="quiet">
          {framing}
        </Text>
      ) : null}
    </Column>
  );
}
