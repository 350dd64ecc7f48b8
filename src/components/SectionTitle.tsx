import type { ReactNode } from 'react';
import { space } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row wrap justify="space-between" style={!action && { paddingTop: space.sm }}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}
