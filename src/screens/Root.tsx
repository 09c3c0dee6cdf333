import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { Toast } from '../components/Toast';
import { AccountContext, useUser } from '../hooks/useAccount';
import { useAppStores, usePreference } from '../hooks/useAppStores';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useLockScreenCounter } from '../hooks/train/useLockScreenCounter';
import { ThemeContext, THEMES } from '../theme';
import { ProfileSetupScreen } from './account/ProfileSetupScreen';
import { SignInScreen } from './account/SignInScreen';
import { Navigator } from './Navigator';

function SignedInApp(): ReactElement {
  const { user } = useUser();
  useBackgroundSync();
  useLockScreenCounter();
  return user.isProfileComplete ? <Navigator /> : <ProfileSetupScreen />;
}

export function Root(): ReactElement {
  const { auth, i18n } = useAppStores();
  const account = useStore(auth, state => state.account);
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={THEMES[scheme]}>
      <I18nextProvider i18n={i18n}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {account ? (
          <AccountContext value={account}>
            <QueryClientProvider client={account.queryClient}>
              <SignedInApp />
            </QueryClientProvider>
          </AccountContext>
        ) : (
          <SignInScreen />
        )}
        <Toast />
      </I18nextProvider>
    </ThemeContext>
  );
}
