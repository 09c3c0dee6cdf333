import NativeSpeech from '../../phone/specs/NativeSpeech';
import { speech } from '../../phone/speech';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en', countryCode: 'GB' }],
}));
jest.mock('../../phone/specs/NativeSpeech', () => ({
  recognizePhrase: jest.fn(),
}));

/** The mock recognizer answers with the language tag that it was given. */
function mockInstalledModels(...languageTags: string[]) {
  jest.mocked(NativeSpeech.recognizePhrase).mockImplementation(async tag => {
    if (!languageTags.includes(tag)) {
      throw Object.assign(new Error('No model'), { code: 'unavailable' });
    }
    return tag;
  });
}

test("prefers the device's own region", async () => {
  mockInstalledModels('en-US', 'en-GB');
  expect(await speech.recognizePhrase('en', [])).toBe('en-GB');
});

test("falls back to the language's default region", async () => {
  mockInstalledModels('en-US');
  expect(await speech.recognizePhrase('en', [])).toBe('en-US');
});

test('resolves to null when the language has no on-device model', async () => {
  mockInstalledModels('en-GB');
  expect(await speech.recognizePhrase('ko', [])).toBeNull();
});
