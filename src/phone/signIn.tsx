import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type {
  Credential,
  SignIn,
  SignInButtonsProps,
} from '../services/signIn';
import { RADII, useTheme } from '../theme';
import {
  clearGoogleAccount,
  requestAppleCredential,
  requestGoogleCredential,
} from './credentials';

function ProviderButtons({
  disabled,
  fetchNonce,
  onCredential,
  onError,
}: SignInButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isPending, setIsPending] = useState(false);
  const isDisabled = disabled || isPending;

  async function runSignIn(
    requestCredential: () => Promise<Credential | null>,
  ): Promise<void> {
    // Apple's button has no disabled state.
    if (isDisabled) {
      return;
    }
    setIsPending(true);
    try {
      const credential = await requestCredential();
      if (credential) {
        onCredential(credential);
      }
    } catch (error) {
      onError(error);
    } finally {
      setIsPending(false);
    }
  }

  return (
    <View style={[styles.buttons, isDisabled && styles.disabled]}>
      <AppleButton
        buttonType={AppleButton.Type.SIGN_IN}
        buttonStyle={
          scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK
        }
        // iOS translates its own button.
        buttonText={
          Platform.OS === 'ios' ? undefined : t('account.signInWithApple')
        }
        cornerRadius={RADII.control}
        onPress={() =>
          runSignIn(async () => requestAppleCredential(await fetchNonce()))
        }
        style={styles.button}
      />
      <GoogleSigninButton
        aria-label={t('account.signInWithGoogle')}
        size={GoogleSigninButton.Size.Wide}
        color="light"
        disabled={isDisabled}
        onPress={() => runSignIn(requestGoogleCredential)}
        style={styles.button}
      />
    </View>
  );
}

export const signIn: SignIn = {
  Buttons: ProviderButtons,
  signOut: clearGoogleAccount,
};

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  button: { width: '100%', height: 50 },
  disabled: { opacity: 0.45 },
});
