import type { ReactNode } from 'react';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useLook } from '../../../theme';

interface CaptionedProps {
  title: string;
  detail?: string;
  /** Heads a panel, where otherwise it is one of its rows. */
  heading?: boolean;
  /** The figure at the end. */
  children?: ReactNode;
}

/** A title over a quiet line, with a figure beside them or, in large text, beneath. */
export function Captioned({ title, detail, heading, children }: CaptionedProps) {
  const { largeText } = useLook();
  const Holder = largeText ? Column : Row;
  return (
    <Holder gap={largeText ? 'xs' : 'md'}>
      <Column fill={!largeText} gap="xxs">
        <Text variant={heading ? 'strong' : 'body'} role={heading ? 'heading' : undefined}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Holder>
  );
}
