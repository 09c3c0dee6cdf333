import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import {
  requestAppleCredential,
  requestGoogleCredential,
} from '../../phone/credentials';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: {},
    Scope: {},
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {},
    Scope: {},
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
  },
}));

function mockAppleSignIn(platform: 'ios' | 'android') {
  Platform.OS = platform;
  return (
    platform === 'ios' ? appleAuth.performRequest : appleAuthAndroid.signIn
  ) as jest.Mock;
}

test.each([
  [
    'ios',
    {
      identityToken: 'token',
      authorizationCode: 'code',
      fullName: { givenName: 'Test', familyName: 'Archer' },
    },
  ],
  [
    'android',
    {
      id_token: 'token',
      code: 'code',
      user: { name: { firstName: 'Test', lastName: 'Archer' } },
    },
  ],
] as const)(
  "Apple's %s response becomes a credential with the raw nonce",
  async (platform, response) => {
    mockAppleSignIn(platform).mockResolvedValue(response);

    expect(await requestAppleCredential('nonce')).toEqual({
      provider: 'apple',
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
      displayName: 'Test Archer',
    });
  },
);

test.each([
  ['ios', Object.assign(new Error('Canceled'), { code: '1001' })],
  [
    'android',
    Object.assign(new Error('E_SIGNIN_CANCELLED_ERROR'), {
      code: 'EUNSPECIFIED',
    }),
  ],
] as const)(
  'canceling Apple sign-in on %s is not an error',
  async (platform, error) => {
    mockAppleSignIn(platform).mockRejectedValue(error);

    expect(await requestAppleCredential('nonce')).toBeNull();
  },
);

test('any other Apple failure is reported', async () => {
  mockAppleSignIn('ios').mockRejectedValue(
    Object.assign(new Error('Failed'), { code: '1004' }),
  );

  await expect(requestAppleCredential('nonce')).rejects.toThrow('Failed');
});

test('canceling Google sign-in is not an error', async () => {
  jest
    .mocked(GoogleSignin.signIn)
    .mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestGoogleCredential()).toBeNull();
});
