/// <reference types="vite/client" />
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia binds CanvasKit when it is first imported, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(
  () => import('./renderApp'),
);
