import type { Measurement } from '@daykeel/domain';
import { space, type TextVariant } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { useMeasureText } from './use-measure-text';

interface MeasureFigureProps {
  measurement: Measurement;
  variant?: TextVariant;
}

/** A value in bold, followed by its quiet unit. */
export function MeasureFigure({ measurement, variant = 'strong' }: MeasureFigureProps) {
  const text = useMeasureText();
  const unit = text.unit(measurement.type);
  return (
    <Row wrap align="baseline" style={{ columnGap: space.xs, rowGap: 0 }}>
      <Text variant={variant} weight="Bold">
        {text.value(measurement)}
      </Text>
      {unit ? (
        <Text variant="detail" color="quiet">
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}
