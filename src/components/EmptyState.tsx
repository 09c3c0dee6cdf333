import type { LucideIcon } from '../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import type { LabeledAction } from './Banner';
import { Button } from './Button';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Icon size={40} strokeWidth={1.5} color={colors.muted} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && (
        <Button variant="secondary" {...action} style={styles.action} />
      )}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.muted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  text: { textAlign: 'center' },
  action: { marginTop: 8, paddingHorizontal: 24 },
});
