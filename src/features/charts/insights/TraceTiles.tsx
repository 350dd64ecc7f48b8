import type { Trace } from '@daykeel/domain';
import { Grid } from '../../../components/Grid';
import { traceName } from '../plot/legend-entries';
import { spreadText } from '../words/figure-text';
import { useChartWords } from '../words/use-chart-words';
import { FigureTile } from './FigureTile';

/** A watch and a cuff measure at different moments, so each gets its own average. */
export function TraceTiles({ traces }: { traces: Trace[] }) {
  const words = useChartWords();
  return (
    <Grid>
      {traces.map(trace => (
        <FigureTile
          key={traceName(words, trace)}
          label={traceName(words, trace)}
          figure={{ type: trace.type, ...trace.figures.average }}
          detail={spreadText(words, trace.type, trace.figures)}
        />
      ))}
    </Grid>
  );
}
