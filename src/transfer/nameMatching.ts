import { normalizeText } from '../contract/searchText';

/** Lowercase, without accents, spaces or punctuation, so that "Bow style" matches "BOW_STYLE". */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The index of the header cell that matches the earliest of `names`, or null. */
export function findColumnIndex(
  headerCells: readonly string[],
  names: readonly string[],
): number | null {
  const headerNames = headerCells.map(normalizeName);
  const indexes = names.map(name => headerNames.indexOf(normalizeName(name)));
  return indexes.find(index => index >= 0) ?? null;
}
