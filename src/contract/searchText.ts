/** The form in which names are sorted, searched and compared: no case, Latin accents or repeated spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss')
    .replace(/\s+/g, ' ')
    .trim();
}
