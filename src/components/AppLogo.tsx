import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PAINTS } from '../theme';

const ARROW_PATH =
  'M37.2,34.8 L45.4,31.7 L43,30.7 L52.2,21.5 L56.7,21.5 L61.9,16.3 L57.5,16.1 L55.9,14.5 L55.7,10.1 L50.5,15.3 L50.5,19.8 L41.3,29 L40.3,26.6Z';

/** The drawing of assets/icon.svg without its background. */
export function AppLogo({ size }: { size: number }): ReactElement {
  const lineColor = PAINTS.black.fill;
  return (
    <Svg width={size} height={size} viewBox="8 8 56 56">
      <Circle cx={36} cy={36} r={26} fill={PAINTS.lightBlue.fill} />
      <Circle
        cx={36}
        cy={36}
        r={18.5}
        fill={PAINTS.red.fill}
        stroke={lineColor}
      />
      <Circle
        cx={36}
        cy={36}
        r={10.5}
        fill={PAINTS.gold.fill}
        stroke={lineColor}
      />
      <Path
        d={ARROW_PATH}
        stroke={lineColor}
        strokeWidth={2.6}
        strokeLinejoin="round"
      />
      <Path d={ARROW_PATH} fill={PAINTS.white.fill} />
    </Svg>
  );
}
