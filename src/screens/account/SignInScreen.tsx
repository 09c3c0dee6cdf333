import { ChartLine, CloudOff, Users } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { useErrorText } from '../../hooks/useErrorText';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useServices } from '../../services/services';
import { createThemedStyles, SCREEN_PADDING, useTheme } from '../../theme';

const FEATURES = [
  { name: 'offline', Icon: CloudOff },
  { name: 'analysis', Icon: ChartLine },
  { name: 'club', Icon: Users },
] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { signIn } = useServices();
  const getErrorText = useErrorText();
  const { buttonProps, error, wasTokenRefused } = useSignIn();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <AppLogo size={112} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <View style={styles.features}>
            {FEATURES.map(({ name, Icon }) => (
              <Row key={name} style={styles.feature}>
                <Icon size={20} color={colors.link} />
                <AppText tone="muted" style={styles.featureText}>
                  {t(`account.features.${name}`)}
                </AppText>
              </Row>
            ))}
          </View>
        </View>
        {error !== null && (
          <Banner tone="error" message={getErrorText(error)} />
        )}
        {wasTokenRefused && <Banner message={t('account.tokenRefused')} />}
        <signIn.Buttons {...buttonProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, gap: 10, padding: SCREEN_PADDING },
    introduction: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 16,
      paddingVertical: 16,
    },
    features: { maxWidth: '100%', gap: 14, paddingTop: 12 },
    feature: { gap: 12 },
    featureText: { flexShrink: 1 },
  }),
);
