import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, type Space } from '../theme';
import { Row } from './Layout';

/** A panel that holds "128/82 mmHg" on one line. */
export const FIGURE_CELL_WIDTH = 152;

interface GridProps {
  /** The least width of a cell at normal text size. Cells share a line, or wrap if they cannot. */
  cellWidth?: number;
  /** Takes `cellWidth`'s place where the cells differ. */
  cellWidths?: readonly number[];
  gap?: Space;
  children: ReactNode;
}

export function Grid({ cellWidth = 132, cellWidths, gap = 'md', children }: GridProps) {
  const scale = Math.max(1, useLook().textScale);
  const cell = (width = cellWidth) => ({ flexGrow: 1, flexShrink: 1, flexBasis: width * scale });
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={cell(cellWidths?.[index])}>
            {child}
          </View>
        ))}
    </Row>
  );
}
