import type { Plot } from '@daykeel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../../../components/Text';
import { space, useLook } from '../../../theme';
import type { PlotLayout } from './plot-layout';
import { PlotBackdrop } from './PlotBackdrop';
import { PlotLines } from './PlotLines';
import { DotMarks, MedicineMarks, type Medicines } from './PlotMarks';

interface PlotPictureProps {
  plot: Plot;
  layout: PlotLayout;
  ink: string;
  /** What a screen reader says in its place. */
  summary: string;
  medicines?: Medicines;
  smooth?: boolean;
  /** More shapes, beneath the lines. */
  children?: ReactNode;
}

export function PlotLayer({ layout, children }: { layout: PlotLayout; children: ReactNode }) {
  return (
    <View style={styles.layer}>
      <Svg width={layout.width} height={layout.height}>
        {children}
      </Svg>
    </View>
  );
}

/** Ordinary text, which follows the person's text size and shapes every script. */
function AxisLabels({ layout }: { layout: PlotLayout }) {
  const { lineHeight } = useLook().font('axis');
  const { frame, valueLabels, timeLabels, timeLabelsTop, width } = layout;
  const boxes = [
    ...valueLabels.map(({ text, place }) => ({
      text,
      top: place - lineHeight / 2,
      start: 0,
      width: frame.left - space.sm,
      alignItems: 'flex-end' as const,
    })),
    ...timeLabels.map(({ text, place }) => {
      const reach = Math.min(space.xxl, place, width - place);
      const box = { top: timeLabelsTop, start: place - reach, width: 2 * reach };
      return { text, ...box, alignItems: 'center' as const };
    }),
  ];
  return boxes.map(({ text, ...box }, index) => (
    <View key={index} style={[styles.label, box]}>
      <Text testID="axis-label" variant="axis" color="quiet" numberOfLines={1}>
        {text}
      </Text>
    </View>
  ));
}

/** Everything in a plot that stays still while a finger moves over it. */
export const PlotPicture = memo(function PlotPicture({
  plot,
  layout,
  ink,
  summary,
  medicines,
  smooth,
  children,
}: PlotPictureProps) {
  const { frame } = layout;
  return (
    <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
      <View aria-hidden style={styles.layer}>
        <PlotLayer layout={layout}>
          <PlotBackdrop plot={plot} frame={frame} ink={ink} />
          {medicines && (
            <MedicineMarks doses={medicines.doses} changes={medicines.changes} frame={frame} />
          )}
          {children}
        </PlotLayer>
        <PlotLines plot={plot} frame={frame} ink={ink} smooth={smooth} />
        <PlotLayer layout={layout}>
          <DotMarks dots={plot.dots} frame={frame} ink={ink} />
        </PlotLayer>
        <AxisLabels layout={layout} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
});
