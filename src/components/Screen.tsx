import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { ChevronLeft } from '../icons';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountContext } from '../hooks/useAccount';
import { createThemedStyles, SCREEN_PADDING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { StorageBanner } from './StorageBanner';

interface Props {
  title: string;
  subtitle?: string;
  /** IconButtons at the right of the header. */
  actions?: ReactNode;
  /** The main actions, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** False when the content fills the screen or is a List. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe area, header, content and footer. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useContext(AccountContext);
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBackButton = navigation !== undefined && !isTab;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={[styles.header, hasBackButton && styles.headerWithBack]}>
          {hasBackButton && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <View style={styles.fill}>
            <AppText
              role="heading"
              variant={hasBackButton ? 'heading' : 'title'}
              numberOfLines={subtitle === undefined ? 2 : 1}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {account && <StorageBanner database={account.database} />}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    header: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingVertical: 5,
      paddingLeft: SCREEN_PADDING,
      paddingRight: 6,
    },
    headerWithBack: { paddingLeft: 6 },
    content: { gap: 10, paddingHorizontal: SCREEN_PADDING },
    scrollContent: { flexGrow: 1, paddingBottom: SCREEN_PADDING },
    footer: { paddingTop: 10, paddingBottom: 12 },
  }),
);
