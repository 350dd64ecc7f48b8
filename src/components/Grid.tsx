import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, type Space } from '../theme';
import { Row } from './Layout';

/** A panel that holds "128/82 mmHg" on one line. */
export const FIGURE_CELL_WIDTH = 152;

interface GridProps {
  /** The least width of a cell at normal text size. Cells share a line, or wrap if they cannot. */
  cellWidth?: number;
  gap?: Space;
  children: ReactNode;
}

export function Grid({ cellWidth = 132, gap = 'md', children }: GridProps) {
  const cell = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: cellWidth * Math.max(1, useLook().textScale),
  };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={cell}>
            {child}
          </View>
        ))}
    </Row>
  );
}
