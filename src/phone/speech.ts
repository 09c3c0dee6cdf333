import { getLocales } from 'react-native-localize';
import type { Speech } from '../services/speech';
import { hasErrorCode } from './nativeError';
import NativeSpeech from './specs/NativeSpeech';

const DEFAULT_LANGUAGE_TAGS = [
  'de-DE',
  'en-US',
  'es-ES',
  'fr-FR',
  'id-ID',
  'it-IT',
  'ja-JP',
  'ko-KR',
  'pt-BR',
  'ru-RU',
  'tr-TR',
  'zh-CN',
];

/** The device's own regions come first, because their models are the installed ones. */
function listLanguageTags(language: string): string[] {
  const deviceTags = getLocales().map(
    locale => `${locale.languageCode}-${locale.countryCode}`,
  );
  return [...new Set([...deviceTags, ...DEFAULT_LANGUAGE_TAGS])].filter(tag =>
    tag.startsWith(`${language}-`),
  );
}

export const speech: Speech = {
  async recognizePhrase(language, hints) {
    for (const languageTag of listLanguageTags(language)) {
      try {
        return await NativeSpeech.recognizePhrase(languageTag, hints);
      } catch (error) {
        if (!hasErrorCode(error, 'unavailable')) {
          throw error;
        }
      }
    }
    return null;
  },
  stopListening: () => NativeSpeech.stopListening(),
};
