import { Trophy } from '../../../icons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { PAINTS } from '../../../theme';
import {
  CardHeader,
  CardText,
  LargeFigure,
  type CardLayoutProps,
} from './CardParts';

const DIAMETER = 210;
const CENTER = DIAMETER / 2;
const PLEAT_COUNT = 32;

const ROSETTE_POINTS = Array.from({ length: PLEAT_COUNT * 2 }, (_, index) => {
  const radius = index % 2 === 0 ? CENTER : CENTER - 8;
  const angle = (index * Math.PI) / PLEAT_COUNT;
  return `${CENTER + radius * Math.cos(angle)},${CENTER + radius * Math.sin(angle)}`;
}).join(' ');

export function BadgeLayout({ content }: CardLayoutProps): ReactElement {
  const { value, label, achievement } = content.badge;
  return (
    <>
      <CardHeader content={content} />
      <View style={styles.badge}>
        <View>
          <Svg width={DIAMETER} height={250}>
            <Polygon
              points="55,160 105,180 75,250 60,226 30,232"
              fill={PAINTS.red.fill}
            />
            <Polygon
              points="155,160 105,180 135,250 150,226 180,232"
              fill={PAINTS.red.fill}
            />
            <Polygon points={ROSETTE_POINTS} fill={PAINTS.lightBlue.fill} />
            <Circle cx={CENTER} cy={CENTER} r={89} fill={PAINTS.red.fill} />
            <Circle cx={CENTER} cy={CENTER} r={78} fill={PAINTS.gold.fill} />
          </Svg>
          <View style={styles.medal}>
            <Trophy size={24} color={PAINTS.gold.text} />
            <LargeFigure
              value={value}
              maxWidth={136}
              maxFontSize={54}
              style={styles.medalText}
            />
            <CardText
              variant="caption"
              numberOfLines={2}
              style={[styles.medalText, styles.medalLabel]}
            >
              {label}
            </CardText>
          </View>
        </View>
        <CardText variant="title">{achievement}</CardText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  medal: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  medalText: { color: PAINTS.gold.text, textAlign: 'center' },
  medalLabel: { maxWidth: 104 },
});
