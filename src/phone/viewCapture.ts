import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/viewCapture';

export const viewCapture: ViewCapture = {
  capturePng(view, widthPx, heightPx) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, {
      format: 'png',
      result: 'base64',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
  },
};
