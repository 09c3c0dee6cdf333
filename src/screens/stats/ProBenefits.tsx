import {
  ChartColumn,
  Crosshair,
  Infinity as InfinityIcon,
  MessageSquareText,
} from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

const BENEFITS = [
  { name: 'sessions', icon: InfinityIcon },
  { name: 'charts', icon: ChartColumn },
  { name: 'coach', icon: MessageSquareText },
  { name: 'sight', icon: Crosshair },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`pro.benefits.${name}.title`)}
            subtitle={t(`pro.benefits.${name}.detail`)}
          />
        ))}
      </Card>
      <AppText variant="caption" tone="muted">
        {t('pro.terms')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 4 },
});
