import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Face } from '../../../archery/face';
import { getBounds } from '../../../archery/geometry';
import type { Point } from '../../../archery/session';
import { Chip } from '../../../components/Chip';
import { Columns } from '../../../components/Row';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Photo } from '../../../hooks/scan/usePhotoScan';
import type { ScanMarks } from '../../../hooks/scan/useScanMarks';
import { createRingPath, listRingOutlines } from '../../../scan/ringPath';
import type { SpotFit } from '../../../scan/spotFit';
import {
  clampPoint,
  convertToViewPoint,
  fitViewport,
} from '../../../scan/viewport';
import { MarkRing, MarkValues } from './MarkOverlay';
import { PhotoEditor } from './PhotoEditor';

/** Room around the face, and around the zoomed group, as shares of the face's width. */
const FACE_MARGIN = 0.05;
const GROUP_MARGIN = 0.08;

interface Props {
  face: Face;
  photo: Photo;
  fits: SpotFit[];
  editor: ScanMarks;
}

/** The photo cropped to the face, with its marks and the chips that change the view. */
export function ReviewPhoto({
  face,
  photo,
  fits,
  editor,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const [hasRings, setHasRings] = useState(true);
  const [hasValues, setHasValues] = useState(true);
  // Fixed when the zoom is switched on, so that the view does not follow a dragged mark.
  const [zoomedPixels, setZoomedPixels] = useState<Point[] | null>(null);
  const ringPath = useMemo(() => createRingPath(face, fits), [face, fits]);
  const { minX, maxX, minY, maxY } = useMemo(
    () =>
      getBounds(
        listRingOutlines(face, fits)
          .flat()
          .map(pixel => clampPoint(pixel, photo)),
      ),
    [face, fits, photo],
  );
  const { marks, selectedIndex } = editor;
  const faceCorners = [
    { x: minX, y: minY },
    { x: maxX, y: maxY },
  ];
  const margin = (maxX - minX) * (zoomedPixels ? GROUP_MARGIN : FACE_MARGIN);
  const viewport =
    size && fitViewport(size, zoomedPixels ?? faceCorners, margin);

  return (
    <>
      <View onLayout={handleLayout} style={styles.photo}>
        {viewport && (
          <PhotoEditor
            photo={photo}
            viewport={viewport}
            ringPath={hasRings ? ringPath : ''}
            points={marks}
            labels={
              hasValues && <MarkValues marks={marks} viewport={viewport} />
            }
            onMovePoint={editor.moveMark}
            onTapPoint={editor.selectMark}
            onTapPhoto={editor.addMark}
          >
            {marks.map(({ pixel, flag }, index) => (
              <MarkRing
                key={index}
                center={convertToViewPoint(viewport, pixel)}
                isSelected={index === selectedIndex}
                isFlagged={flag !== null}
              />
            ))}
          </PhotoEditor>
        )}
      </View>
      <Columns>
        <Chip
          label={t('scan.rings')}
          isSelected={hasRings}
          onPress={() => setHasRings(!hasRings)}
        />
        <Chip
          label={t('scan.values')}
          isSelected={hasValues}
          onPress={() => setHasValues(!hasValues)}
        />
        <Chip
          label={t('scan.zoom')}
          isSelected={zoomedPixels !== null}
          disabled={marks.length === 0 && !zoomedPixels}
          onPress={() =>
            setZoomedPixels(zoomedPixels ? null : marks.map(mark => mark.pixel))
          }
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
