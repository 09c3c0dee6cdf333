import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { AreaPin } from '../../src/components/people/AreaPin';
import { Touchable } from '../../src/components/Touchable';
import { useLayoutSize } from '../../src/hooks/useLayoutSize';
import {
  KM_PER_LATITUDE_DEGREE,
  type AreaMapProps,
} from '../../src/services/areaMap';
import type { GeoPoint } from '../../src/services/device';
import { MIN_TOUCH_SIZE, useTheme } from '../../src/theme';

const RING_NUMBERS = [1, 2, 3, 4, 5];

/** An equirectangular projection around `center`. */
function getOffsetKm(
  center: GeoPoint,
  point: GeoPoint,
): { east: number; north: number } {
  const longitudeDelta = ((point.lon - center.lon + 540) % 360) - 180;
  return {
    east:
      longitudeDelta *
      KM_PER_LATITUDE_DEGREE *
      Math.cos((center.lat * Math.PI) / 180),
    north: (point.lat - center.lat) * KM_PER_LATITUDE_DEGREE,
  };
}

/** Distance rings stand in for map tiles. */
export function AreaMap({
  center,
  radiusKm,
  markers,
  selectedId,
  onSelect,
}: AreaMapProps): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const { width = 0, height = 0 } = size ?? {};
  const pointsPerKm = Math.min(width, height) / 2 / radiusKm;
  const ringStepKm = 5 * Math.max(1, Math.round(radiusKm / 15));

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Line x1={-width} x2={width} stroke={colors.divider} />
        <Line y1={-height} y2={height} stroke={colors.divider} />
        {RING_NUMBERS.map(ringNumber => ringNumber * ringStepKm).map(ringKm => (
          <G key={ringKm}>
            <Circle
              r={ringKm * pointsPerKm}
              fill="none"
              stroke={colors.border}
            />
            <Text
              x={4}
              y={-ringKm * pointsPerKm - 4}
              fontSize={11}
              fontFamily="sans-serif"
              fill={colors.muted}
            >
              {`${ringKm} km`}
            </Text>
          </G>
        ))}
      </Svg>
      {markers.map(({ id, position, count, accessibilityLabel }) => {
        const { east, north } = getOffsetKm(center, position);
        return (
          <Touchable
            key={id}
            aria-label={accessibilityLabel}
            onPress={() => onSelect(id)}
            style={{
              position: 'absolute',
              left: (width - MIN_TOUCH_SIZE) / 2 + east * pointsPerKm,
              top: (height - MIN_TOUCH_SIZE) / 2 - north * pointsPerKm,
            }}
          >
            <AreaPin count={count} isSelected={id === selectedId} />
          </Touchable>
        );
      })}
    </View>
  );
}
