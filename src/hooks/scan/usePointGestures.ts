import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '../../archery/session';
import {
  clampPoint,
  convertFromViewPoint,
  convertToViewPoint,
  findNearestIndex,
  type Viewport,
} from '../../scan/viewport';

export interface PointHandlers {
  onMovePoint(index: number, pixel: Point): void;
  onTapPoint?(index: number): void;
  onTapPhoto?(pixel: Point): void;
}

interface PointGestures {
  gesture: ReturnType<typeof useCompetingGestures>;
  draggedIndex: number | null;
}

/** All in points. A tap must be nearer than a drag, so that a mark can be added beside another. */
const DRAG_RADIUS = 36;
const TAP_RADIUS = 16;
const DRAG_THRESHOLD = 3;

/** Drags and taps on `pixels`. A dragged point keeps its offset from the thumb, so it never jumps. */
export function usePointGestures(
  pixels: Point[],
  viewport: Viewport,
  handlers: PointHandlers,
): PointGestures {
  const drag = useRef<{ index: number; offset: Point } | null>(null);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const points = pixels.map(pixel => convertToViewPoint(viewport, pixel));

  function beginDrag(touch: Point): void {
    const index = findNearestIndex(points, touch, DRAG_RADIUS) ?? -1;
    const point = points[index];
    drag.current = point
      ? { index, offset: { x: point.x - touch.x, y: point.y - touch.y } }
      : null;
  }

  function updateDrag(touch: Point): void {
    if (!drag.current) return;
    const { index, offset } = drag.current;
    const point = clampPoint(
      { x: touch.x + offset.x, y: touch.y + offset.y },
      viewport,
    );
    setDraggedIndex(index);
    handlers.onMovePoint(index, convertFromViewPoint(viewport, point));
  }

  function handleTap(touch: Point & { canceled: boolean }): void {
    if (touch.canceled) return;
    const index = findNearestIndex(points, touch, TAP_RADIUS);
    if (index === null)
      handlers.onTapPhoto?.(convertFromViewPoint(viewport, touch));
    else handlers.onTapPoint?.(index);
  }

  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    maxPointers: 1,
    onBegin: beginDrag,
    onUpdate: updateDrag,
    onFinalize: () => setDraggedIndex(null),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onDeactivate: handleTap,
  });
  return { gesture: useCompetingGestures(pan, tap), draggedIndex };
}
