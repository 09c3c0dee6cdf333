import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ORIGIN } from '../../../archery/geometry';
import { ArrowMarks } from '../../../components/scoring/ArrowMarks';
import { createFaceProjection } from '../../../components/scoring/faceProjection';
import { FaceSvg } from '../../../components/scoring/FaceSvg';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { CardHeader, CardText, type CardLayoutProps } from './CardParts';

const MARK_RADIUS = 2.6;

export function TargetLayout({ content }: CardLayoutProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { group } = content;
  const projection =
    group && size && createFaceProjection(group.face.spotBounds, size);
  return (
    <>
      <CardHeader content={content} hasHeadline />
      <View onLayout={handleLayout} style={styles.target}>
        {projection && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <FaceSvg
              face={group.face}
              projection={projection}
              spots={[ORIGIN]}
              lineWidth={0.5}
            />
            <ArrowMarks
              marks={group.marks}
              projection={projection}
              shaftRadius={MARK_RADIUS / projection.scale}
            />
          </Svg>
        )}
        <CardText variant="label">{group?.caption}</CardText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'flex-end' },
});
