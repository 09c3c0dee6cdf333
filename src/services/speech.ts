export interface Speech {
  /**
   * Listens for one phrase with the on-device recognizer and resolves to its
   * final transcript: '' when nothing was heard, and null when the device has
   * no recognizer for `language`. The caller holds the mic permission.
   */
  recognizePhrase(language: string, hints: string[]): Promise<string | null>;
  /** Closes the microphone; the pending `recognizePhrase` resolves with what it heard. */
  stopListening(): void;
}
