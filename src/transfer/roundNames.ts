import type { Round } from '../archery/round';
import { ROUNDS } from '../archery/rounds';
import type { BowType } from '../archery/session';
import { normalizeName } from './nameMatching';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v'];
const BOW_WORDS = /compound|barebow/;
const VARIANT_WORDS =
  /compound|barebow|triple|(three|five|5)spot|sixringface|6zone/g;

/** Other apps' and older spellings, applied in order to a normalized name. */
const SPELLING_RULES: [RegExp, string][] = [
  [/round$/, ''],
  [/^fita/, 'wa'],
  [/^wa720(\d\d)m?/, 'wa$1m'],
  [/^wa(\d\d)m?(720)?$/, 'wa$1m'],
  [/^wa(1440)?(gents|men)$/, 'wa144090m'],
  [/^wa(1440)?(ladies|women)$/, 'wa144070m'],
  [/^longmetricgents$/, 'longmetric90m'],
  [/^longmetricladies$/, 'longmetric70m'],
  [/^(\d+m\d+cm)10zone$/, '3doz$1'],
];

function createNameKey(name: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeName(name),
  ).replace(
    /(bristol|metric|bray)([1-5])$/,
    (_, family: string, digit: string) =>
      family + ROMAN_NUMERALS[Number(digit) - 1],
  );
}

let roundsByKey: Map<string, Round[]> | undefined;

/** Each round is listed under its name, and under its name without the bow. */
function indexRounds(): Map<string, Round[]> {
  const index = new Map<string, Round[]>();
  for (const round of ROUNDS) {
    const fullKey = createNameKey(round.name);
    for (const key of new Set([fullKey, fullKey.replace(BOW_WORDS, '')])) {
      index.set(key, [...(index.get(key) ?? []), round]);
    }
  }
  return index;
}

function findRoundByKey(key: string, bowType: BowType): Round | null {
  roundsByKey ??= indexRounds();
  const rounds = roundsByKey.get(key) ?? [];
  return (
    rounds.find(round => round.bowTypes.includes(bowType)) ??
    rounds.find(round => createNameKey(round.name) === key) ??
    null
  );
}

/** "Portsmouth" with a compound is Portsmouth Compound. "Bristol I / Hereford" is the first of the two. */
export function findRoundByName(name: string, bowType: BowType): Round | null {
  const round = findRoundByKey(createNameKey(name), bowType);
  if (round) return round;
  const alternatives = name
    .split('/')
    .map(part => findRoundByKey(createNameKey(part), bowType));
  return alternatives.includes(null) ? null : (alternatives[0] ?? null);
}

/** The form of `round` that `bowType` shoots: Portsmouth for a recurve beside a Portsmouth Compound. */
export function selectRoundForBow(round: Round, bowType: BowType): Round {
  const key = createNameKey(round.name).replace(BOW_WORDS, '');
  return findRoundByKey(key, bowType) ?? round;
}

/** Whether the names differ only in bow or face, as Portsmouth and Portsmouth Compound Triple do. */
export function isRoundVariant(first: Round, second: Round): boolean {
  const [firstKey, secondKey] = [first, second].map(({ name }) =>
    createNameKey(name).replace(VARIANT_WORDS, ''),
  );
  return firstKey === secondKey;
}
