import type { BowType } from './session';

export const GENDERS = ['open', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const AGE_GROUPS = [
  'adult',
  '50+',
  'U21',
  'U18',
  'U16',
  'U15',
  'U14',
  'U12',
] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

/** The bowstyles that have their own target classification tables. */
export type TableBowstyle = 'recurve' | 'compound' | 'barebow' | 'longbow';
export type Bowstyle = TableBowstyle | 'traditional' | 'flatbow';

/** An Archery GB category. */
export interface Category<Style extends Bowstyle = Bowstyle> {
  bowstyle: Style;
  gender: Gender;
  ageGroup: AgeGroup;
}

/** The part of a category that a profile holds; each session supplies the bow. */
export interface CategoryDetails extends Omit<Category, 'bowstyle'> {
  /** The archer's traditional bow is an English longbow. */
  isLongbow: boolean;
}

export function getCategory(
  bowType: BowType,
  { gender, ageGroup, isLongbow }: CategoryDetails,
): Category {
  const bowstyle = bowType === 'traditional' && isLongbow ? 'longbow' : bowType;
  return { bowstyle, gender, ageGroup };
}

export function getTableBowstyle(bowstyle: Bowstyle): TableBowstyle {
  return bowstyle === 'traditional' || bowstyle === 'flatbow'
    ? 'barebow'
    : bowstyle;
}

export function isUnder18(ageGroup: AgeGroup): boolean {
  return AGE_GROUPS.indexOf(ageGroup) >= AGE_GROUPS.indexOf('U18');
}
