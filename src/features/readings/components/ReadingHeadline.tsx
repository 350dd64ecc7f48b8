import type { Reading } from '@daykeel/domain';
import type { ReactNode } from 'react';
import { GlyphTile } from '../../../components/Glyph';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { MEASURES } from '../../../components/measures';
import { Panel } from '../../../components/Panel';
import { size, useLook } from '../../../theme';
import { RangeVerdict } from './RangeVerdict';

/** A saved reading's value, large, with how it meets the safe range. */
export function ReadingHeadline({ reading, children }: { reading: Reading; children?: ReactNode }) {
  const { largeText } = useLook();
  return (
    <Panel align="center">
      <GlyphTile {...MEASURES[reading.type]} size={size.mainButton} />
      <MeasureFigure measurement={reading} variant={largeText ? 'title' : 'figure'} />
      <RangeVerdict reading={reading} />
      {children}
    </Panel>
  );
}
