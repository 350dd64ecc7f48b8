import { latinDigits, type Measurement } from '@daykeel/domain';
import type { TextVariant } from '../theme';
import { Text } from './Text';
import { useMeasureText } from './use-measure-text';

interface MeasureFigureProps {
  measurement: Measurement;
  variant?: TextVariant;
  centered?: boolean;
}

/** A value with its numbers in bold and its units small and quiet. */
export function MeasureFigure({ measurement, variant = 'strong', centered }: MeasureFigureProps) {
  const parts = useMeasureText().full(measurement).split(/(\s)/);
  return (
    <Text variant={variant} weight="Bold" centered={centered}>
      {parts.map((part, index) =>
        /\d/.test(latinDigits(part)) ? (
          <Text key={index} variant={variant} weight="Bold">
            {part}
          </Text>
        ) : (
          <Text key={index} variant="detail" color="quiet" style={{ lineHeight: undefined }}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
