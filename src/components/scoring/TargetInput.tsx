import { Canvas } from '@shopify/react-native-skia';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { Face } from '../../archery/face';
import { hasPosition } from '../../archery/groups';
import {
  createPositionedArrow,
  getScoreKey,
  getShaftRadius,
} from '../../archery/scoring';
import type { Arrow, Point } from '../../archery/session';
import {
  convertToSheetPoint,
  convertToSpotPosition,
  getSheetBounds,
} from '../../archery/spots';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { ArrowMarks } from './ArrowMarks';
import { FaceDrawing } from './FaceDrawing';
import { createFaceProjection, type FaceProjection } from './faceProjection';
import { Magnifier } from './Magnifier';

/** Movement in points after which a touch is a slide and no longer a tap. */
const SLIDE_THRESHOLD = 2;
/** A press without movement is a tap however long it lasts. */
const MAX_TAP_DURATION_MS = 600_000;
/** 0.06 mm on a 122 cm face. */
const POSITION_DECIMALS = 4;

interface Props {
  face: Face;
  arrows: Arrow[];
  shaftMm: number | null;
  selectedIndex: number | null;
  onEnter(arrow: Arrow): void;
}

/** Memoized, so that entering an arrow does not redraw the face. */
const FaceCanvas = memo(function FaceCanvas({
  face,
  projection,
  size,
}: {
  face: Face;
  projection: FaceProjection;
  size: Size;
}): ReactElement {
  return (
    <Canvas style={size}>
      <FaceDrawing face={face} projection={projection} />
    </Canvas>
  );
});

function TouchableFace({
  face,
  arrows,
  shaftMm,
  selectedIndex,
  onEnter,
  size,
}: Props & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const [touchPoint, setTouchPoint] = useState<Point | null>(null);
  const projection = useMemo(
    () => createFaceProjection(getSheetBounds(face), size),
    [face, size],
  );
  const shaftRadius = getShaftRadius(face, shaftMm ?? 0);
  const marks = arrows.flatMap((arrow, index) =>
    hasPosition(arrow)
      ? {
          ...convertToSheetPoint(face, arrow),
          isSelected: index === selectedIndex,
        }
      : [],
  );

  function createArrowAt(viewPoint: Point): Arrow {
    const { x, y, spot } = convertToSpotPosition(
      face,
      projection.toFacePoint(viewPoint),
    );
    const position = {
      spot,
      x: Number(x.toFixed(POSITION_DECIMALS)),
      y: Number(y.toFixed(POSITION_DECIMALS)),
    };
    return createPositionedArrow(face, position, 'tap', shaftMm ?? 0);
  }

  function handleRelease(event: Point & { canceled: boolean }): void {
    if (!event.canceled) {
      onEnter(createArrowAt(event));
    }
  }

  const slide = usePanGesture({
    disableReanimated: true,
    minDistance: SLIDE_THRESHOLD,
    maxPointers: 1,
    onBegin: ({ x, y }) => setTouchPoint({ x, y }),
    onUpdate: ({ x, y }) => setTouchPoint({ x, y }),
    onDeactivate: handleRelease,
    onFinalize: () => setTouchPoint(null),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDuration: MAX_TAP_DURATION_MS,
    onDeactivate: handleRelease,
  });
  const gesture = useCompetingGestures(slide, tap);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FaceCanvas face={face} projection={projection} size={size} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <ArrowMarks
          marks={marks}
          projection={projection}
          shaftRadius={shaftRadius}
        />
      </Svg>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('archery.targetFace')}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {touchPoint && (
        <Magnifier
          face={face}
          sheetPoint={projection.toFacePoint(touchPoint)}
          scoreKey={getScoreKey(face, createArrowAt(touchPoint))}
          shaftRadius={shaftRadius}
          projection={projection}
          viewWidth={size.width}
        />
      )}
    </View>
  );
}

/** A tap enters an arrow. A press shows a magnifier, and enters the arrow where the slide ends. */
export function TargetInput(props: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && <TouchableFace {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The magnifier overlaps the views above.
  container: { flex: 1, zIndex: 1 },
});
