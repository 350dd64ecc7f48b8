import type { Measurement } from '@daykeel/domain';
import { StyleSheet } from 'react-native';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { radius, space } from '../../../theme';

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

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: space.md, borderRadius: radius.tile },
});
