import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

interface SteadyProps extends ViewProps {
  /** Its content has changed in answer to a tap. */
  hold: boolean;
  /** Keeps its width too, so that the text beside it does not wrap anew. */
  withWidth?: boolean;
}

/** While on `hold`, keeps the size that it had before, so that nothing moves under a finger. */
export function Steady({ hold, withWidth, style, ...rest }: SteadyProps) {
  const [before, setBefore] = useState<{ width: number; height: number }>();
  const kept = hold &&
    before && { minHeight: before.height, width: withWidth ? before.width : undefined };
  return (
    <View
      style={[style, kept]}
      onLayout={({ nativeEvent }) => {
        // A covered screen may be laid out at no size.
        if (!hold && nativeEvent.layout.height > 0) setBefore(nativeEvent.layout);
      }}
      {...rest}
    />
  );
}
