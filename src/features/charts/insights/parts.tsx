import type { Measurement } from '@daykeel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { radius, space, useLook } from '../../../theme';

export const NO_FIGURE = '—';

interface FigureTileProps {
  label: string;
  figure: Measurement | string;
  detail?: string;
}

/** One figure with its name, for a `Grid`. */
export function FigureTile({ label, figure, detail }: FigureTileProps) {
  return (
    <Panel accessible gap="xxs" style={styles.tile}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      {typeof figure === 'string' ? (
        <Text variant="heading">{figure}</Text>
      ) : (
        <MeasureFigure variant="heading" measurement={figure} />
      )}
      {detail ? (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      ) : null}
    </Panel>
  );
}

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

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: space.md, borderRadius: radius.tile },
});
