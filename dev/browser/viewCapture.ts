import { toPng } from 'html-to-image';
import type { ViewCapture } from '../../src/services/viewCapture';

export const viewCapture: ViewCapture = {
  async capturePng(view, canvasWidth, canvasHeight) {
    // In react-native-web, a View's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const dataUrl = await toPng(element, {
      canvasWidth,
      canvasHeight,
      pixelRatio: 1,
      skipFonts: true,
    });
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
};
