import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppLogo } from '../../../components/AppLogo';
import { Row } from '../../../components/Row';
import type { CardDesign } from '../../../hooks/cards/useCardEditor';
import { useServices } from '../../../services/services';
import { CARD_GRADIENTS, ThemeContext, THEMES } from '../../../theme';
import { BadgeLayout } from './BadgeLayout';
import { CardText, type CardLayoutProps } from './CardParts';
import { MinimalLayout, ScoreLayout } from './ScoreLayouts';
import { ScoresheetLayout } from './ScoresheetLayout';
import { TargetLayout } from './TargetLayout';

/** In points; exported at three pixels a point. */
export const CARD_SIZE = { width: 360, height: 450 };

const LAYOUTS = {
  score: ScoreLayout,
  target: TargetLayout,
  scoresheet: ScoresheetLayout,
  badge: BadgeLayout,
  minimal: MinimalLayout,
};

interface Props extends CardLayoutProps {
  design: CardDesign;
  ref: Ref<View>;
}

export function ShareCard({
  content,
  design: { kind, scheme, language, photoUri },
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const Layout = LAYOUTS[kind];
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View ref={ref} collapsable={false} style={[CARD_SIZE, styles.card]}>
        {photoUri && (
          <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
        )}
        <Gradient
          colors={CARD_GRADIENTS[scheme][photoUri ? 'overPhoto' : 'opaque']}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.content}>
          <Layout content={content} />
        </View>
        <Row>
          <CardText variant="label" numberOfLines={2} style={styles.archerName}>
            {content.archerName}
          </CardText>
          <AppLogo size={20} />
          <CardText variant="caption">
            {t('common.appName', { lng: language })}
          </CardText>
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 24, paddingBottom: 20, overflow: 'hidden' },
  content: { flex: 1, gap: 12 },
  archerName: { flex: 1 },
});
