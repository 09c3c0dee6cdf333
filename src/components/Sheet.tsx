import { X } from '../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SCREEN_PADDING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Toast } from './Toast';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when the content has its own list. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  /** For a sheet that stays mounted while it closes. */
  isVisible?: boolean;
  /** iOS only: the closing animation has ended. */
  onDismiss?(): void;
}

export function Sheet({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
  isFullHeight,
  isVisible = true,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SCREEN_PADDING }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.panel,
            isFullHeight && styles.grow,
            { paddingBottom: insets.bottom + SCREEN_PADDING },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.shrink, styles.grow]}>
              {children}
            </View>
          )}
          {footer ? (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {/* A Modal covers the app's own Toast. */}
      <Toast />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      justifyContent: 'flex-end',
      alignItems: 'center',
      backgroundColor: colors.backdrop,
    },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 560,
      borderTopLeftRadius: 16,
      borderTopRightRadius: 16,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SCREEN_PADDING,
      paddingRight: 6,
      paddingVertical: 8,
    },
    title: { flex: 1 },
    content: { gap: 10, paddingHorizontal: SCREEN_PADDING },
    footer: { paddingTop: 12 },
    grow: { flexGrow: 1 },
    shrink: { flexShrink: 1 },
  }),
);
