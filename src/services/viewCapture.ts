import type { StyleProp, View, ViewStyle } from 'react-native';

/** A linear gradient from the top-left corner to the bottom-right. */
export interface GradientProps {
  colors: string[];
  style: StyleProp<ViewStyle>;
}

export interface ViewCapture {
  /** Resolves to a base64 PNG of exactly `widthPx` by `heightPx`. */
  capturePng(view: View, widthPx: number, heightPx: number): Promise<string>;
}
