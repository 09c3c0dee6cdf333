import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import type { CardContent } from '../../../hooks/cards/cardContent';

/** The width of a bold digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.66;

export interface CardLayoutProps {
  content: CardContent;
}

/** A card is an image of fixed size, so its text ignores the system's font scale. */
export function CardText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface LargeFigureProps {
  value: string;
  maxWidth: number;
  maxFontSize: number;
  style?: ComponentProps<typeof AppText>['style'];
}

export function LargeFigure({
  value,
  maxWidth,
  maxFontSize,
  style,
}: LargeFigureProps): ReactElement {
  const fontSize = Math.min(
    maxFontSize,
    Math.floor(maxWidth / (value.length * DIGIT_WIDTH)),
  );
  return (
    <CardText variant="display" style={[{ fontSize }, style]}>
      {value}
    </CardText>
  );
}

export function CardHeader({
  content,
  hasHeadline,
}: CardLayoutProps & { hasHeadline?: boolean }): ReactElement {
  return (
    <Row>
      <View style={styles.titles}>
        <CardText variant="title" numberOfLines={2}>
          {content.title}
        </CardText>
        <CardText variant="caption" numberOfLines={2}>
          {content.subtitle}
        </CardText>
      </View>
      {hasHeadline && (
        <View style={styles.headline}>
          <CardText variant="display" style={styles.headlineValue}>
            {content.headline.value}
          </CardText>
          <CardText variant="caption">{content.headline.label}</CardText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
  headline: { alignItems: 'flex-end' },
  headlineValue: { fontSize: 30, lineHeight: 32 },
});
