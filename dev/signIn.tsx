import { UserPlus } from '../src/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../src/components/Avatar';
import { Button } from '../src/components/Button';
import { ListRow } from '../src/components/ListRow';
import { Sheet } from '../src/components/Sheet';
import { TextField } from '../src/components/TextField';
import type { AuthProvider } from '../src/contract/users';
import type { SignIn, SignInButtonsProps } from '../src/services/signIn';
import { TEST_LOGINS } from './testLogins';

/** Replaces the providers' account choosers with a list of test logins. */
function TestLoginButtons({
  disabled,
  fetchNonce,
  onCredential,
  onError,
}: SignInButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [provider, setProvider] = useState<AuthProvider | null>(null);
  const [loginName, setLoginName] = useState('new-archer');

  function submitToken(identityToken: string): void {
    setProvider(null);
    if (provider === 'google') {
      onCredential({ provider, identityToken });
    } else {
      fetchNonce().then(
        nonce =>
          onCredential({
            provider: 'apple',
            identityToken,
            nonce,
            authorizationCode: identityToken,
          }),
        onError,
      );
    }
  }

  return (
    <>
      <Button
        label={t('account.signInWithApple')}
        disabled={disabled}
        onPress={() => setProvider('apple')}
      />
      <Button
        variant="secondary"
        label={t('account.signInWithGoogle')}
        disabled={disabled}
        onPress={() => setProvider('google')}
      />
      {provider && (
        <Sheet title="Test logins" onClose={() => setProvider(null)}>
          {Object.entries(TEST_LOGINS).map(
            ([identityToken, { displayName, description }]) => (
              <ListRow
                key={identityToken}
                title={displayName}
                subtitle={description}
                leading={<Avatar name={displayName} />}
                onPress={() => submitToken(identityToken)}
              />
            ),
          )}
          <TextField
            label="Other login"
            hint="A new name creates an empty account. Use it again on a second device."
            autoCapitalize="none"
            value={loginName}
            onChangeText={setLoginName}
          />
          <Button
            icon={UserPlus}
            label="Use this login"
            disabled={loginName.trim() === ''}
            onPress={() => submitToken(loginName)}
          />
        </Sheet>
      )}
    </>
  );
}

export const standInSignIn: SignIn = {
  Buttons: TestLoginButtons,
  signOut: async () => {},
};
