import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { settings } from '../../app.json';
import type { Credential } from '../services/signIn';
import { hasErrorCode } from './nativeError';

interface AppleResponse {
  identityToken?: string | null;
  authorizationCode: string | null;
  nameParts: (string | null | undefined)[];
}

async function authorizeAppleOnIos(nonce: string): Promise<AppleResponse> {
  const { identityToken, authorizationCode, fullName } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME],
      nonce,
    });
  return {
    identityToken,
    authorizationCode,
    nameParts: [fullName?.givenName, fullName?.familyName],
  };
}

/** The library's web view intercepts Apple's form post, so `redirectUri` receives nothing. */
async function authorizeAppleOnAndroid(nonce: string): Promise<AppleResponse> {
  appleAuthAndroid.configure({
    clientId: settings.android.appleServicesId,
    redirectUri: settings.android.appleRedirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
    nonce,
  });
  const response = await appleAuthAndroid.signIn();
  return {
    identityToken: response.id_token,
    authorizationCode: response.code,
    nameParts: [response.user?.name?.firstName, response.user?.name?.lastName],
  };
}

function isAppleCancellation(error: unknown): boolean {
  if (Platform.OS === 'ios') {
    return hasErrorCode(error, appleAuth.Error.CANCELED);
  }
  // The Android module puts its code in the message.
  return (
    error instanceof Error &&
    error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED
  );
}

/** Null when the user cancels. On both platforms the library sends Apple the SHA-256 of `nonce`. */
export async function requestAppleCredential(
  nonce: string,
): Promise<Credential | null> {
  const authorizeApple =
    Platform.OS === 'ios' ? authorizeAppleOnIos : authorizeAppleOnAndroid;
  try {
    const { identityToken, authorizationCode, nameParts } =
      await authorizeApple(nonce);
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode');
    }
    return {
      provider: 'apple',
      identityToken,
      authorizationCode,
      nonce,
      displayName: nameParts.filter(Boolean).join(' ') || undefined,
    };
  } catch (error) {
    if (isAppleCancellation(error)) {
      return null;
    }
    throw error;
  }
}

function configureGoogle(): void {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.ios.googleClientId,
  });
}

/** Null when the user cancels. */
export async function requestGoogleCredential(): Promise<Credential | null> {
  configureGoogle();
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken; check googleWebClientId');
  }
  return { provider: 'google', identityToken: response.data.idToken };
}

export async function clearGoogleAccount(): Promise<void> {
  configureGoogle();
  await GoogleSignin.signOut();
}
