import type { BowType } from '../../archery/session';
import { normalizeName } from '../nameMatching';

/** In order of precedence: "Recurve barebow" is a barebow, and "Compound barebow" a compound. */
const BOW_WORDS: [BowType, string][] = [
  [
    'compound',
    'compound|poulies|compuesto|composto|makaralı|блочный|컴파운드|コンパウンド|复合',
  ],
  [
    'barebow',
    'barebow|blankbogen|arc nu|arco nudo|desnudo|yalın|베어보우|ベアボウ|光弓',
  ],
  [
    'traditional',
    'longbow|flatbow|horsebow|tradi|langbogen|geleneksel|традиционный|传统',
  ],
  [
    'recurve',
    'recurv|olympic|olimpico|classique|klasik|классический|리커브|リカーブ|反曲',
  ],
];

const BOW_PATTERNS = BOW_WORDS.map(([bowType, words]) => ({
  bowType,
  pattern: new RegExp(words.split('|').map(normalizeName).join('|')),
}));

/** The bow type that a style or a bow's own name states, or null. */
export function findBowType(bowName: string): BowType | null {
  const name = normalizeName(bowName);
  return (
    BOW_PATTERNS.find(({ pattern }) => pattern.test(name))?.bowType ?? null
  );
}
