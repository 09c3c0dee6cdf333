import type { ComponentType } from 'react';
import type { AppleCredential, GoogleCredential } from '../contract/auth';

export type Credential =
  | ({ provider: 'apple' } & AppleCredential)
  | ({ provider: 'google' } & GoogleCredential);

export interface SignInButtonsProps {
  disabled: boolean;
  fetchNonce(): Promise<string>;
  /** Not called when the user cancels. */
  onCredential(credential: Credential): void;
  onError(error: unknown): void;
}

export interface SignIn {
  /** The providers' own buttons; each runs its provider's flow. */
  Buttons: ComponentType<SignInButtonsProps>;
  /** Clears the provider's cached account, so that the next sign-in offers a choice. */
  signOut(): Promise<void>;
}
