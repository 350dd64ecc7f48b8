import type { Plot } from '@daykeel/domain';
import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { size, space, useLook } from '../../../theme';
import { useChartWords } from '../words/use-chart-words';
import { layOutPlot, type PlotShape } from './plot-layout';

/** Fits a plot to the full width of its panel. Spread `holder` on the view that it is drawn in. */
export function usePlotLayout(plot: Plot, { type, length, plotHeight, hasDoseRow }: PlotShape) {
  const { format, units } = useChartWords();
  const { font } = useLook();
  // Starting from a panel's usual width saves drawing once more after it is measured.
  const pageWidth = Math.min(useWindowDimensions().width, size.readableWidth);
  const [width, setWidth] = useState(Math.floor(pageWidth) - 2 * (space.lg + size.line));
  const layout = useMemo(
    () =>
      layOutPlot(
        plot,
        { type, length, plotHeight, hasDoseRow },
        { format, units, width, font: font('axis') },
      ),
    [plot, type, length, plotHeight, hasDoseRow, format, units, width, font],
  );
  const holder = {
    // Time runs from left to right in every language, as it does on meters and lab reports.
    dir: 'ltr',
    style: { direction: 'ltr', height: layout.height, marginHorizontal: -space.lg },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
    },
  } as const;
  return { layout, holder };
}
