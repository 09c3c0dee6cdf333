import { CALL_VOCABULARIES, type CallVocabulary } from './callVocabulary';
import type { Face, ScoreKey } from './face';
import type { ArrowScore } from './session';

const MAX_CALL_LENGTH = 300;
const SEPARATORS = /[\s,.:;!?/+\-–—、。・]+/g;
// In "1,099" the separator splits a 10.
const THOUSANDS_SEPARATOR = /(1)[\s,.](?=0\d\d(?!\d))/g;
// Latin and Cyrillic put spaces between words; the other scripts run them together.
const SPACED_LETTER = /[a-zа-я]/;
const DIGIT = /\d/;
const KATAKANA_OFFSET = 0x60;

interface CallTerm {
  spelling: string;
  /** Null for a unit word, which adds no arrow. */
  score: ArrowScore | null;
}

/** Folds width, case, accents, kana and punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/ı/g, 'i')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    )
    .replace(THOUSANDS_SEPARATOR, '$1')
    .replace(SEPARATORS, ' ');
}

function getVocabulary(language: string): CallVocabulary {
  const vocabulary = CALL_VOCABULARIES.get(language.slice(0, 2).toLowerCase());
  if (!vocabulary) {
    throw new RangeError(`No call vocabulary for language ${language}`);
  }
  return vocabulary;
}

function listSpellings(key: ScoreKey, vocabulary: CallVocabulary): string[] {
  if (key.isX) {
    return [...vocabulary.x.split('|'), 'x', 'ex'];
  }
  if (key.value === 0) {
    return [...vocabulary.miss.split('|'), 'm', 'miss', '0'];
  }
  return [
    ...(key.labelKey === 'hit' ? vocabulary.hit.split('|') : []),
    ...(vocabulary.numbers[key.value - 1]?.split('|') ?? []),
    String(key.value),
  ];
}

/** Only the face's own scores, longest spelling first, so that "10" is taken before "1". */
function listTerms(face: Face, vocabulary: CallVocabulary): CallTerm[] {
  const scoreTerms = face.keys.flatMap(key =>
    listSpellings(key, vocabulary).map(spelling => ({
      spelling: normalizeText(spelling),
      score: { value: key.value, isX: key.isX },
    })),
  );
  const ignoredTerms = [' ', ...(vocabulary.unit?.split('|') ?? [])].map(
    spelling => ({ spelling, score: null }),
  );
  return [...scoreTerms, ...ignoredTerms].sort(
    (first, second) => second.spelling.length - first.spelling.length,
  );
}

function matchesAt(text: string, offset: number, spelling: string): boolean {
  if (!text.startsWith(spelling, offset)) {
    return false;
  }
  const neighbors =
    text.charAt(offset - 1) + text.charAt(offset + spelling.length);
  // A 0 beside another digit comes from "9:00" or "90", not from a miss.
  if (spelling === '0') {
    return !DIGIT.test(neighbors);
  }
  return !(SPACED_LETTER.test(spelling) && SPACED_LETTER.test(neighbors));
}

/** Undoes a recognizer's merging of "X, X" into "XX" and of "ten, nine" into "19". */
function splitMergedCalls(
  text: string,
  { teenDigits }: CallVocabulary,
): string {
  const spacedText = text.replace(/x(?=x)/g, 'x ');
  return teenDigits
    ? spacedText.replace(
        new RegExp(`(^|\\D)1([${teenDigits}])`, 'g'),
        '$1 10 $2',
      )
    : spacedText;
}

/** "12" on a face without a 12 is a wrong value, not a 1 and a 2. */
function hasUnknownTeen(text: string, face: Face): boolean {
  return (text.match(/\d+/g) ?? [])
    .filter(digits => /^1[1-9]$/.test(digits))
    .some(digits => !face.keys.some(key => key.value === Number(digits)));
}

/**
 * Reads a transcript of one arrow or a whole end, in the order spoken.
 * Null unless every part of `text` is a score of `face`.
 */
export function parseCall(
  text: string,
  language: string,
  face: Face,
): ArrowScore[] | null {
  if (text.length > MAX_CALL_LENGTH) {
    return null;
  }
  const vocabulary = getVocabulary(language);
  const call = splitMergedCalls(normalizeText(text), vocabulary);
  if (hasUnknownTeen(call, face)) {
    return null;
  }

  const terms = listTerms(face, vocabulary);
  const scores: ArrowScore[] = [];
  let offset = 0;
  while (offset < call.length) {
    const term = terms.find(({ spelling }) =>
      matchesAt(call, offset, spelling),
    );
    if (!term) {
      return null;
    }
    if (term.score) {
      scores.push({ ...term.score });
    }
    offset += term.spelling.length;
  }
  return scores.length > 0 ? scores : null;
}

/** The usual word for each score of `face`, highest first, to bias a recognizer. */
export function listCallWords(language: string, face: Face): string[] {
  const vocabulary = getVocabulary(language);
  return face.keys.flatMap(key => listSpellings(key, vocabulary).slice(0, 1));
}
