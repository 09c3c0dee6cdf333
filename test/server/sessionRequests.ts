import { createWriteMetadata } from '../../dev/server/syncDevice';
import type { Session } from '../../src/archery/session';
import type { WriteMetadata } from '../../src/contract/sessions';

/** Without a `device` override, each input comes from a new device. */
export function buildPutInput(
  session: Session,
  overrides: Partial<WriteMetadata> = {},
) {
  return {
    params: { id: session.id },
    body: { ...createWriteMetadata(overrides), session },
  };
}

export function buildDeleteInput(
  id: string,
  overrides: Partial<WriteMetadata> = {},
) {
  return { params: { id }, body: createWriteMetadata(overrides) };
}
