import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientProps } from '../../src/services/viewCapture';

export function Gradient({ colors, style }: GradientProps): ReactElement {
  return (
    <View style={style}>
      <div
        style={{
          flex: 1,
          background: `linear-gradient(to bottom right, ${colors.join()})`,
        }}
      />
    </View>
  );
}
