import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useAccount } from '../hooks/useAccount';
import { useTheme } from '../theme';
import { accountScreens } from './account/screens';
import { transferScreens } from './account/transfer/screens';
import { competitionScreens } from './club/competition/screens';
import { clubScreens } from './club/screens';
import { cardScreens } from './feed/cards/screens';
import { feedScreens } from './feed/screens';
import { HomeTabs } from './HomeTabs';
import { profileScreens } from './profile/screens';
import { statsScreens } from './stats/screens';
import { analysisScreens } from './train/analysis/screens';
import { CounterScreen } from './train/counter/CounterScreen';
import { scanScreens } from './train/scan/screens';
import { trainScreens } from './train/screens';
import { TimerScreen } from './train/timer/TimerScreen';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: 'portrait' },
  screenLayout: ({ children }) => (
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  ),
  screens: {
    Home: HomeTabs,
    Timer: { screen: TimerScreen, options: { orientation: 'all' } },
    Counter: CounterScreen,
    ...accountScreens,
    ...analysisScreens,
    ...cardScreens,
    ...clubScreens,
    ...competitionScreens,
    ...feedScreens,
    ...profileScreens,
    ...scanScreens,
    ...statsScreens,
    ...trainScreens,
    ...transferScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the route types into useNavigation
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function Navigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const { interruptedSessionId } = useAccount();

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        card: colors.background,
        border: colors.divider,
      },
    };
  }, [scheme, colors]);

  const initialState = interruptedSessionId
    ? {
        routes: [
          { name: 'Home' },
          { name: 'Scoring', params: { sessionId: interruptedSessionId } },
        ],
      }
    : undefined;

  return (
    <Navigation
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    />
  );
}
