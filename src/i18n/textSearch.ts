import { normalizeText } from '../contract/searchText';

/** True if `text` contains every word of `searchText`, ignoring case, accents and spaces. */
export function matchesSearch(text: string, searchText: string): boolean {
  const searchableText = normalizeText(text).replace(/\s/g, '');
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => searchableText.includes(word));
}
