import {
  AlphaType,
  Canvas,
  ColorType,
  FilterMode,
  Group,
  Image,
  Line,
  Points,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Face } from '../../../../archery/face';
import { ORIGIN } from '../../../../archery/geometry';
import {
  computeDensityGrid,
  getHeatmapBounds,
} from '../../../../archery/heatmap';
import type { Point } from '../../../../archery/session';
import { FaceDrawing } from '../../../../components/scoring/FaceDrawing';
import { createFaceProjection } from '../../../../components/scoring/faceProjection';
import { useLayoutSize, type Size } from '../../../../hooks/useLayoutSize';
import {
  createThemedStyles,
  MARK_COLORS,
  PAINTS,
  RADII,
} from '../../../../theme';

const GRID_SIZE = 48;
const BYTES_PER_PIXEL = 4;
const PEAK_OPACITY = 0.8;
const DOT_DIAMETER = 3.5;
const CROSS_ARM_LENGTH = 8;
const CROSS_LINE_WIDTH = 2.5;
const OUTLINE_WIDTH = 0.6;
/** The spots of a multi-spot face are overlaid. */
const SINGLE_SPOT = [ORIGIN];

interface Props {
  face: Face;
  points: Point[];
  center: Point;
}

function createHeatImage(densities: Float32Array): SkImage | null {
  const rgb = Skia.Color(MARK_COLORS.heat)
    .slice(0, 3)
    .map(channel => channel * 255);
  const pixels = new Uint8Array(densities.length * BYTES_PER_PIXEL);
  densities.forEach((density, index) => {
    pixels.set(rgb, index * BYTES_PER_PIXEL);
    // The square root keeps single arrows visible beside a dense group.
    const opacity = PEAK_OPACITY * Math.sqrt(density);
    pixels[index * BYTES_PER_PIXEL + 3] = 255 * opacity;
  });
  return Skia.Image.MakeImage(
    {
      width: GRID_SIZE,
      height: GRID_SIZE,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    },
    Skia.Data.fromBytes(pixels),
    GRID_SIZE * BYTES_PER_PIXEL,
  );
}

function Cross({
  x,
  y,
  color,
  lineWidth,
}: Point & { color: string; lineWidth: number }): ReactElement {
  return (
    <Group color={color} strokeWidth={lineWidth} strokeCap="round">
      <Line
        p1={{ x: x - CROSS_ARM_LENGTH, y }}
        p2={{ x: x + CROSS_ARM_LENGTH, y }}
      />
      <Line
        p1={{ x, y: y - CROSS_ARM_LENGTH }}
        p2={{ x, y: y + CROSS_ARM_LENGTH }}
      />
    </Group>
  );
}

function HeatmapCanvas({
  face,
  points,
  center,
  size,
}: Props & { size: Size }): ReactElement {
  const bounds = useMemo(() => getHeatmapBounds(face, points), [face, points]);
  const heatImage = useMemo(
    () => createHeatImage(computeDensityGrid(points, bounds, GRID_SIZE)),
    [points, bounds],
  );
  const projection = createFaceProjection(bounds, size, 0);
  const dots = points.map(projection.toViewPoint);
  const crossCenter = projection.toViewPoint(center);

  return (
    <Canvas style={size}>
      <FaceDrawing face={face} projection={projection} spots={SINGLE_SPOT} />
      <Image
        image={heatImage}
        x={0}
        y={0}
        {...size}
        sampling={{ filter: FilterMode.Linear }}
      />
      <Group strokeCap="round">
        <Points
          points={dots}
          color={PAINTS.black.fill}
          strokeWidth={DOT_DIAMETER + 2 * OUTLINE_WIDTH}
        />
        <Points
          points={dots}
          color={MARK_COLORS.arrowMarkEdge}
          strokeWidth={DOT_DIAMETER}
        />
      </Group>
      <Cross
        {...crossCenter}
        color={PAINTS.black.fill}
        lineWidth={CROSS_LINE_WIDTH + 2 * OUTLINE_WIDTH}
      />
      <Cross
        {...crossCenter}
        color={MARK_COLORS.groupCenter}
        lineWidth={CROSS_LINE_WIDTH}
      />
    </Canvas>
  );
}

/** A square as wide as its parent: the face, the density of `points`, each of them, and their `center`. */
export function Heatmap(props: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('analysis.heatmap.image')}
      onLayout={handleLayout}
      style={styles.frame}
    >
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <HeatmapCanvas {...props} size={size} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: colors.background,
    },
  }),
);
