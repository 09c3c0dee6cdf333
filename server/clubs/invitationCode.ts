import { randomInt } from 'node:crypto';

/** Excludes 0, O, 1, I and L, which are easily confused. Ten characters hold 49 bits. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 5;

/** Returns the stored form, ABCDE-FGHJK, of a code in any letter case and spacing. */
export function normalizeInvitationCode(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

export function createInvitationCode(): string {
  const characters = Array.from({ length: 2 * GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
  return normalizeInvitationCode(characters.join(''));
}
