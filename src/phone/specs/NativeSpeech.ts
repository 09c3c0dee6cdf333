import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Rejects with the code `unavailable` when `languageTag` has no on-device recognizer. */
  recognizePhrase(languageTag: string, hints: string[]): Promise<string>;
  stopListening(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSpeech');
