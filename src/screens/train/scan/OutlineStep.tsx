import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Face } from '../../../archery/face';
import { ORIGIN } from '../../../archery/geometry';
import type { Point } from '../../../archery/session';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Photo } from '../../../hooks/scan/usePhotoScan';
import { getFaceName } from '../../../i18n/archeryLabels';
import { getFacePattern } from '../../../scan/facePattern';
import {
  convertHandlesToFits,
  createCenteredHandles,
  createFittedHandles,
} from '../../../scan/outline';
import { createRingPath } from '../../../scan/ringPath';
import type { SpotFit } from '../../../scan/spotFit';
import { convertToViewPoint, fitViewport } from '../../../scan/viewport';
import { Guidance } from './Guidance';
import { MarkRing } from './MarkOverlay';
import { PhotoEditor } from './PhotoEditor';

/** Room around the photo, as a share of its width, for the edge of a face that is cut off. */
const PHOTO_MARGIN = 0.06;

interface Props {
  face: Face;
  photo: Photo;
  /** The fit to correct; undefined when no face was found. */
  fit?: SpotFit;
  onRead(outline: SpotFit[]): void;
  onCancel(): void;
}

export function OutlineStep({
  face,
  photo,
  fit,
  onRead,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const initialHandles = fit
    ? createFittedHandles(face, fit)
    : createCenteredHandles(face, photo);
  const [handles, setHandles] = useState(initialHandles);
  const outline = convertHandlesToFits(face, handles);
  const isFolded = outline.length === 0;
  const isFaceMissing = !fit && getFacePattern(face) !== null;
  const instruction = t(
    isFaceMissing ? 'scan.outline.notFound' : 'scan.outline.hint',
  );
  const visiblePixels = [
    ORIGIN,
    { x: photo.width, y: photo.height },
    ...initialHandles,
  ];
  const viewport =
    size && fitViewport(size, visiblePixels, PHOTO_MARGIN * photo.width);

  function moveHandle(movedIndex: number, pixel: Point): void {
    setHandles(
      handles.map((handle, index) => (index === movedIndex ? pixel : handle)),
    );
  }

  return (
    <Screen
      title={t('scan.outline.adjust')}
      subtitle={getFaceName(t, face)}
      isScrollable={false}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t(fit ? 'common.cancel' : 'scan.newPhoto')}
            onPress={onCancel}
          />
          <Button
            label={t('scan.outline.read')}
            disabled={isFolded}
            onPress={() => onRead(outline)}
          />
        </Columns>
      }
    >
      <View onLayout={handleLayout} style={styles.photo}>
        {viewport && (
          <PhotoEditor
            photo={photo}
            viewport={viewport}
            ringPath={createRingPath(face, outline)}
            points={handles.map(pixel => ({ pixel }))}
            onMovePoint={moveHandle}
          >
            {handles.map((handle, index) => (
              <MarkRing
                key={index}
                center={convertToViewPoint(viewport, handle)}
                isSelected
              />
            ))}
          </PhotoEditor>
        )}
      </View>
      <Guidance
        isWarning={isFolded || isFaceMissing}
        message={isFolded ? t('scan.outline.invalid') : instruction}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
