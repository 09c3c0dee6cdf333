import { useState } from 'react';
import { useStore } from 'zustand';
import type { Credential, SignInButtonsProps } from '../../services/signIn';
import { useAppStores } from '../useAppStores';

interface SignInFlow {
  buttonProps: SignInButtonsProps;
  error: unknown;
  wasTokenRefused: boolean;
}

export function useSignIn(): SignInFlow {
  const { auth, preferences } = useAppStores();
  const { signIn, fetchNonce, wasTokenRefused } = useStore(auth);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function submitCredential(credential: Credential): Promise<void> {
    setIsPending(true);
    setError(null);
    try {
      const user = await signIn(credential);
      if (user.isProfileComplete) {
        preferences.setState({ language: user.language });
      }
    } catch (signInError) {
      setError(signInError);
      setIsPending(false);
    }
  }

  return {
    buttonProps: {
      disabled: isPending,
      fetchNonce,
      onCredential: submitCredential,
      onError: setError,
    },
    error,
    wasTokenRefused,
  };
}
