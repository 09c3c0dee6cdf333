import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { Fragment, type ReactElement } from 'react';
import { useTheme } from '../../theme';
import {
  ChartFrame,
  ChartLabel,
  estimateLabelWidth,
  LABEL_HEIGHT,
} from './ChartFrame';

const DEFAULT_HEIGHT = 100;
const BAR_FILL_FRACTION = 0.84;
const MAX_BAR_WIDTH = 40;
/** A value of 0 still shows where its bar is. */
const MIN_BAR_HEIGHT = 2;
const CORNER_RADIUS = 3;
const LABEL_GAP = 2;

export interface Bar {
  value: number;
  /** Above the bar; `value` by default. Hidden when the labels of adjacent bars would overlap. */
  valueLabel?: string;
  /** Below the bar. Where labels would overlap, only every second or third shows. */
  label?: string;
  /** The action color by default. Another color gets an outline, so that black and white show. */
  color?: string;
  /** The upper part of `value`, drawn in the muted color. */
  secondaryValue?: number;
}

interface Props {
  bars: readonly Bar[];
  /** States the values for screen readers. */
  accessibilityLabel: string;
  /** The value of a full-height bar; the largest value by default. */
  maxValue?: number;
  /** Includes the labels. */
  height?: number;
}

function getWidestLabel(labels: string[]): number {
  return Math.max(0, ...labels.map(estimateLabelWidth)) + LABEL_GAP;
}

function getValueLabel({ value, valueLabel }: Bar): string {
  return valueLabel ?? String(value);
}

function Bars({
  bars,
  maxValue = 0,
  width,
  height,
}: Pick<Props, 'bars' | 'maxValue'> & {
  width: number;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_FILL_FRACTION, MAX_BAR_WIDTH);
  const labels = bars.flatMap(bar => bar.label ?? []);
  const labelInterval = Math.ceil(getWidestLabel(labels) / slotWidth);
  const showsValues = getWidestLabel(bars.map(getValueLabel)) <= slotWidth;
  const baseline = height - (labels.length > 0 ? LABEL_HEIGHT + LABEL_GAP : 0);
  const plotHeight = baseline - (showsValues ? LABEL_HEIGHT : 0);
  const scaleMaximum = Math.max(maxValue, ...bars.map(bar => bar.value)) || 1;

  function getBarRect(
    index: number,
    value: number,
  ): { x: number; y: number; width: number; height: number; r: number } {
    const barHeight = Math.max(
      (value / scaleMaximum) * plotHeight,
      MIN_BAR_HEIGHT,
    );
    return {
      x: index * slotWidth + (slotWidth - barWidth) / 2,
      y: baseline - barHeight,
      width: barWidth,
      height: barHeight,
      r: CORNER_RADIUS,
    };
  }

  /** Labels are centered in groups of `labelInterval` bars, so that none leaves the chart. */
  function isLabeled(index: number): boolean {
    const groupStart = index - Math.floor(labelInterval / 2);
    return (
      groupStart % labelInterval === 0 &&
      groupStart + labelInterval <= bars.length
    );
  }

  return (
    <>
      <Canvas style={{ width, height }}>
        {bars.map(({ value, secondaryValue = 0, color }, index) => (
          <Group key={index}>
            {secondaryValue > 0 && (
              <RoundedRect {...getBarRect(index, value)} color={colors.muted} />
            )}
            {(secondaryValue === 0 || value > secondaryValue) && (
              <RoundedRect
                {...getBarRect(index, value - secondaryValue)}
                color={value === 0 ? colors.divider : (color ?? colors.action)}
              />
            )}
            {color && (
              <RoundedRect
                {...getBarRect(index, value)}
                color={colors.border}
                style="stroke"
                strokeWidth={1}
              />
            )}
          </Group>
        ))}
      </Canvas>
      {bars.map((bar, index) => (
        <Fragment key={index}>
          {showsValues && (
            <ChartLabel
              text={getValueLabel(bar)}
              left={index * slotWidth}
              top={getBarRect(index, bar.value).y - LABEL_HEIGHT}
              width={slotWidth}
            />
          )}
          {bar.label !== undefined && isLabeled(index) && (
            <ChartLabel
              text={bar.label}
              left={(index + 0.5 - labelInterval / 2) * slotWidth}
              top={baseline + LABEL_GAP}
              width={labelInterval * slotWidth}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}

/** Vertical bars from a zero baseline, as wide as the parent. */
export function BarChart({
  accessibilityLabel,
  height = DEFAULT_HEIGHT,
  ...barProps
}: Props): ReactElement {
  return (
    <ChartFrame accessibilityLabel={accessibilityLabel} height={height}>
      {width => <Bars {...barProps} width={width} height={height} />}
    </ChartFrame>
  );
}
