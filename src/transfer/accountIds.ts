import { parse, stringify, v5 as createNameUuid } from 'uuid';

const IMPORT_NAMESPACE = '0b6d1f0e-5c53-4a0c-9d43-7f1c2a8e6b15';
/** Masks that exclude a UUID's version and variant bits, by byte index. */
const BYTE_MASKS: Record<number, number> = { 6: 0x0f, 8: 0x3f };

/**
 * Ids are unique across accounts, so a record that moves to another account needs a new one.
 * XOR with both user ids gives a record the same id in an account by whichever route it arrives.
 */
export function mapIdToAccount(
  id: string,
  sourceUserId: string,
  targetUserId: string,
): string {
  const sourceBytes = parse(sourceUserId);
  const targetBytes = parse(targetUserId);
  return stringify(
    parse(id).map((byte, index) => {
      const difference = (sourceBytes[index] ?? 0) ^ (targetBytes[index] ?? 0);
      return byte ^ (difference & (BYTE_MASKS[index] ?? 0xff));
    }),
  );
}

/** The same `fingerprint` always gives an account the same id, so a second import adds nothing. */
export function deriveImportId(fingerprint: string, userId: string): string {
  const id = createNameUuid(fingerprint, IMPORT_NAMESPACE);
  return mapIdToAccount(id, IMPORT_NAMESPACE, userId);
}
