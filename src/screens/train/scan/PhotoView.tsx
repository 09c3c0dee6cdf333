import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { ORIGIN } from '../../../archery/geometry';
import type { Photo } from '../../../hooks/scan/usePhotoScan';
import { convertToViewPoint, type Viewport } from '../../../scan/viewport';
import { createThemedStyles, MARK_COLORS, RADII } from '../../../theme';

const RING_LINE_WIDTH = 1;

interface Props {
  photo: Photo;
  viewport: Viewport;
  /** SVG path data in photo pixels; empty to draw no rings. */
  ringPath: string;
  /** SVG elements in view points. */
  children: ReactNode;
  /** Views over the SVG. */
  labels?: ReactNode;
}

export function PhotoView({
  photo,
  viewport,
  ringPath,
  children,
  labels,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, height, scale } = viewport;
  const { x: left, y: top } = convertToViewPoint(viewport, ORIGIN);
  const photoFrame = {
    left,
    top,
    width: photo.width * scale,
    height: photo.height * scale,
  };
  return (
    <View aria-hidden style={[styles.view, { width, height }]}>
      {/* "scale" keeps Android from decoding the photo again at every zoom. */}
      <Image
        testID="scanPhoto"
        source={{ uri: photo.uri }}
        resizeMethod="scale"
        fadeDuration={0}
        style={[styles.photo, photoFrame]}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {ringPath !== '' && (
          <G transform={`translate(${left} ${top}) scale(${scale})`}>
            <Path
              d={ringPath}
              fill="none"
              stroke={MARK_COLORS.fittedRing}
              strokeWidth={RING_LINE_WIDTH / scale}
            />
          </G>
        )}
        {children}
      </Svg>
      {labels}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    view: {
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    photo: { position: 'absolute' },
  }),
);
