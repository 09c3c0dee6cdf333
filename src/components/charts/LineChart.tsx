import { Canvas, Circle, Line, Path, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Point } from '../../archery/session';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { computeAxisTicks } from './axisTicks';
import {
  ChartFrame,
  ChartLabel,
  estimateLabelWidth,
  LABEL_HEIGHT,
} from './ChartFrame';

const HEIGHT = 140;
const PLOT_TOP = LABEL_HEIGHT / 2;
const PLOT_BOTTOM = HEIGHT - LABEL_HEIGHT * 1.5;
const AXIS_GAP = 10;
const POINT_RADIUS = 3;

interface Props {
  /** At least two, in ascending `x`. */
  points: readonly Point[];
  /** Decimals of the value axis. */
  fractionDigits: number;
  /** Under the first and the last point. */
  startLabel: string;
  endLabel: string;
  /** Draws lower values higher, for a figure where lower is better. */
  isInverted?: boolean;
  /** States the trend for screen readers. */
  accessibilityLabel: string;
}

/** The position of `value` between the extremes of `values`, from 0 to 1. */
function getFraction(value: number, values: readonly number[]): number {
  const minimum = Math.min(...values);
  return (value - minimum) / (Math.max(...values) - minimum);
}

function Plot({
  points,
  fractionDigits,
  startLabel,
  endLabel,
  isInverted,
  width,
}: Omit<Props, 'accessibilityLabel'> & { width: number }): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const xValues = points.map(point => point.x);
  const tickValues = computeAxisTicks(
    points.map(point => point.y),
    10 ** -fractionDigits,
  );

  function getViewY(value: number): number {
    const offset = getFraction(value, tickValues) * (PLOT_BOTTOM - PLOT_TOP);
    return isInverted ? PLOT_TOP + offset : PLOT_BOTTOM - offset;
  }

  const ticks = tickValues.map(value => ({
    label: formatNumber(value, fractionDigits),
    y: getViewY(value),
  }));
  const axisWidth = Math.max(
    ...ticks.map(tick => estimateLabelWidth(tick.label)),
  );
  const plotLeft = axisWidth + AXIS_GAP;
  const plotWidth = width - plotLeft - POINT_RADIUS;
  const viewPoints = points.map(({ x, y }) => ({
    x: plotLeft + getFraction(x, xValues) * plotWidth,
    y: getViewY(y),
  }));
  const bottomLabelPosition = {
    left: plotLeft,
    top: HEIGHT - LABEL_HEIGHT,
    width: plotWidth,
  };

  return (
    <>
      <Canvas style={{ width, height: HEIGHT }}>
        {ticks.map(({ y }) => (
          <Line
            key={y}
            p1={{ x: plotLeft, y }}
            p2={{ x: width, y }}
            color={colors.divider}
            strokeWidth={1}
          />
        ))}
        <Path
          path={Skia.Path.Polygon(viewPoints, false)}
          color={colors.link}
          style="stroke"
          strokeWidth={2}
          strokeJoin="round"
        />
        {viewPoints.map(point => (
          <Circle
            key={point.x}
            c={point}
            r={POINT_RADIUS}
            color={colors.link}
          />
        ))}
      </Canvas>
      {ticks.map(({ label, y }) => (
        <ChartLabel
          key={y}
          text={label}
          left={0}
          top={y - LABEL_HEIGHT / 2}
          width={axisWidth}
          textAlign="right"
        />
      ))}

      <ChartLabel text={startLabel} {...bottomLabelPosition} textAlign="left" />
      <ChartLabel text={endLabel} {...bottomLabelPosition} textAlign="right" />
    </>
  );
}

/** One line over a value axis, as wide as the parent. */
export function LineChart({
  accessibilityLabel,
  ...plotProps
}: Props): ReactElement {
  return (
    <ChartFrame accessibilityLabel={accessibilityLabel} height={HEIGHT}>
      {width => <Plot {...plotProps} width={width} />}
    </ChartFrame>
  );
}
