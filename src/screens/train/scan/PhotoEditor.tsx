import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ScoreKey } from '../../../archery/face';
import type { Point } from '../../../archery/session';
import {
  Lens,
  LENS_DIAMETER,
  LENS_ZOOM,
} from '../../../components/scoring/Lens';
import type { Photo } from '../../../hooks/scan/usePhotoScan';
import {
  usePointGestures,
  type PointHandlers,
} from '../../../hooks/scan/usePointGestures';
import { convertToViewPoint, type Viewport } from '../../../scan/viewport';
import { MarkRing } from './MarkOverlay';
import { PhotoView } from './PhotoView';

interface Props extends PointHandlers {
  photo: Photo;
  viewport: Viewport;
  ringPath: string;
  /** What can be dragged. `children` draws it. */
  points: { pixel: Point; scoreKey?: ScoreKey }[];
  children: ReactNode;
  labels?: ReactNode;
}

/** The lens may cover the header, but not the status bar. */
const MAX_LENS_OVERFLOW = 50;
const LENS_SIZE = { width: LENS_DIAMETER, height: LENS_DIAMETER };
const LENS_CENTER = { x: LENS_DIAMETER / 2, y: LENS_DIAMETER / 2 };

/** A photo with points to drag. A lens magnifies the point under the thumb. */
export function PhotoEditor({
  photo,
  viewport,
  ringPath,
  points,
  children,
  labels,
  ...handlers
}: Props): ReactElement {
  const { t } = useTranslation();
  const { gesture, draggedIndex } = usePointGestures(
    points.map(point => point.pixel),
    viewport,
    handlers,
  );
  const dragged = points[draggedIndex ?? -1];
  return (
    <View style={StyleSheet.absoluteFill}>
      <PhotoView
        photo={photo}
        viewport={viewport}
        ringPath={ringPath}
        labels={labels}
      >
        {children}
      </PhotoView>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('scan.photo')}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {dragged && (
        <Lens
          touchPoint={convertToViewPoint(viewport, dragged.pixel)}
          viewWidth={viewport.width}
          maxOverflow={MAX_LENS_OVERFLOW}
          scoreKey={dragged.scoreKey}
        >
          <PhotoView
            photo={photo}
            viewport={{
              ...LENS_SIZE,
              center: dragged.pixel,
              scale: viewport.scale * LENS_ZOOM,
            }}
            ringPath={ringPath}
          >
            <MarkRing center={LENS_CENTER} />
          </PhotoView>
        </Lens>
      )}
    </View>
  );
}
