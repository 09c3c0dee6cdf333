const PLAIN_NUMBER = /^(\d+)(?:[.,]0{1,2})?$/;
const GROUPED_NUMBER = /^(\d{1,2})[.,\s'’](\d{3})(?:[.,]0{1,2})?$/;

/** Reads "1296", "1,296", "1 296" and "1296.00". Null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const match = PLAIN_NUMBER.exec(text) ?? GROUPED_NUMBER.exec(text);
  return match && Number(match.slice(1).join(''));
}

/** Accepts a decimal comma, an exponent and a typographic minus. NaN for anything else. */
export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.').replace('−', '-'));
}
