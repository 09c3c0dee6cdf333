import { Button, View } from 'react-native';
import { createStandInBilling } from '../dev/billing';
import type { Services } from '../src/services/services';
import { createLoggingNotifier } from './loggingNotifier';
import { MemoryStorage } from './memoryStorage';

/** Services for rendering App in Jest. Rendering again with the same object is a restart. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const storages: Record<string, MemoryStorage> = {};
  const keychain = new MemoryStorage();
  const dialogs = { showConfirmation: async () => true };
  const { clock, notifier } = createLoggingNotifier();

  const services = {
    apiUrl: '',
    openStorage: name => (storages[name] ??= new MemoryStorage()),
    tokenStore: {
      loadToken: () => keychain.getItem('token'),
      saveToken: token => keychain.setItem('token', token),
      clearToken: () => keychain.clear(),
    },
    signIn: {
      Buttons: ({ onCredential }) => (
        <Button
          title="Sign in"
          onPress={() =>
            onCredential({ provider: 'google', identityToken: 'archer' })
          }
        />
      ),
      signOut: async () => {},
    },
    device: {
      getName: async () => 'Test phone',
      getLanguageTags: () => ['en-GB'],
      setKeepAwake: () => {},
    },
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    permissions: {
      isGranted: async () => true,
      requestPermission: async () => true,
      openSettings: async () => {},
    },
    lockScreenCounter: {
      surface: 'widget',
      showCounter: async () => {},
      hideCounter: async () => {},
      getTaps: async () => [],
      removeTaps: async () => {},
      subscribe: () => () => {},
    },
    speech: { recognizePhrase: async () => '', stopListening: () => {} },
    billing: createStandInBilling(new MemoryStorage(), dialogs),
    dialogs,
    clock,
    notifier,
    DatePicker: () => <View />,
    ...overrides,
  } as Services;
  return { services, storages };
}
