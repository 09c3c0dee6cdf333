import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FaceIcon } from '../../../components/scoring/FaceSvg';
import { createThemedStyles, PAINTS } from '../../../theme';
import {
  CardHeader,
  CardText,
  LargeFigure,
  type CardLayoutProps,
} from './CardParts';

const STRIPE_PAINTS = [PAINTS.gold, PAINTS.red, PAINTS.lightBlue];

function ColorStripe(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stripe}>
      {STRIPE_PAINTS.map(({ fill }) => (
        <View
          key={fill}
          style={[styles.stripeSegment, { backgroundColor: fill }]}
        />
      ))}
    </View>
  );
}

export function ScoreLayout({ content }: CardLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.watermark}>
        <FaceIcon faceCode="wa122" size={380} />
      </View>
      <CardHeader content={content} />
      <View style={styles.center}>
        <ColorStripe />
        <LargeFigure
          value={content.headline.value}
          maxWidth={312}
          maxFontSize={124}
        />
        <CardText variant="heading">{content.headline.label}</CardText>
      </View>
      <View style={styles.statistics}>
        {content.statistics.map(({ label, value }) => (
          <View key={label} style={styles.statistic}>
            <CardText variant="title">{value}</CardText>
            <CardText variant="caption">{label}</CardText>
          </View>
        ))}
      </View>
    </>
  );
}

export function MinimalLayout({ content }: CardLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.center, styles.minimal]}>
      <CardText variant="heading">{content.title}</CardText>
      <LargeFigure
        value={content.headline.value}
        maxWidth={280}
        maxFontSize={104}
        style={styles.lightFigure}
      />
      <CardText>{content.headline.label}</CardText>
      <ColorStripe />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    center: { flex: 1, justifyContent: 'center' },
    minimal: { alignItems: 'center' },
    lightFigure: { fontWeight: '300' },
    watermark: { position: 'absolute', top: -40, right: -210, opacity: 0.16 },
    stripe: { flexDirection: 'row', gap: 3, marginTop: 14 },
    stripeSegment: { width: 22, height: 5, borderRadius: 3 },
    statistics: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: 12,
      paddingVertical: 12,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    statistic: { maxWidth: 140 },
  }),
);
