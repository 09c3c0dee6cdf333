import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppStores } from '../hooks/useAppStores';
import { createThemedStyles, RADII, SCREEN_PADDING } from '../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4_000;

/** Shows the current toast at the top, clear of the keyboard and the main actions. Only the last mounted instance renders. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { toast } = useAppStores();
  const current = useStore(toast, state =>
    state.hostIds.at(-1) === hostId ? state.current : null,
  );

  useEffect(() => {
    toast.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      toast.setState(({ hostIds }) => ({
        hostIds: hostIds.filter(id => id !== hostId),
      }));
  }, [toast, hostId]);

  useEffect(() => {
    if (current) {
      const timer = setTimeout(
        () => toast.setState({ current: null }),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, current]);

  return (
    current && (
      <View role="alert" style={[styles.toast, { top: insets.top + 8 }]}>
        <AppText variant="label" style={styles.message}>
          {current.message}
        </AppText>
      </View>
    )
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SCREEN_PADDING,
      right: SCREEN_PADDING,
      padding: 14,
      borderRadius: RADII.control,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
    message: { color: colors.background, textAlign: 'center' },
  }),
);
