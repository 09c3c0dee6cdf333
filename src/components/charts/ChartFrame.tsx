import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText } from '../AppText';

export const LABEL_HEIGHT = 16;
const LABEL_FONT_SIZE = 11;
/** Hangul, kana and Han characters are about one em wide; others about 0.6. */
const WIDE_CHARACTER = /[\u3000-\ud7af]/;

export function estimateLabelWidth(text: string): number {
  const emCount = [...text].reduce(
    (sum, character) => sum + (WIDE_CHARACTER.test(character) ? 1 : 0.62),
    0,
  );
  return Math.ceil(emCount * LABEL_FONT_SIZE);
}

interface LabelProps extends Pick<
  TextStyle,
  'left' | 'top' | 'width' | 'textAlign'
> {
  text: string;
}

/** Text over a chart's canvas, so that it uses the system's fonts for every script. */
export function ChartLabel({ text, ...position }: LabelProps): ReactElement {
  return (
    <AppText
      tone="muted"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, position]}
    >
      {text}
    </AppText>
  );
}

interface Props {
  accessibilityLabel: string;
  height: number;
  children(width: number): ReactNode;
}

/** Measures a chart's width, and presents the chart to screen readers as one image. */
export function ChartFrame({
  accessibilityLabel,
  height,
  children,
}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={{ height }}
    >
      {size && children(size.width)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
  },
});
