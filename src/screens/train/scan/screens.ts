import { ScanScreen } from './ScanScreen';

export const scanScreens = {
  // The back swipe would compete with dragging a mark.
  Scan: { screen: ScanScreen, options: { gestureEnabled: false } },
};
