import type { Session } from '../../src/archery/session';
import { findSessionViolation } from '../../src/archery/sessionViolation';
import { createInvalidRequestError } from '../http/apiError';

/** Throws a 400 that names the field if a schema-valid session breaks a rule of the sport. */
export function validateSession(sessionId: string, session: Session): void {
  if (session.id !== sessionId) {
    throw createInvalidRequestError('body.session.id', 'must equal params.id');
  }
  const violation = findSessionViolation(session);
  if (violation) {
    throw createInvalidRequestError(
      `body.session.${violation.field}`,
      violation.message,
    );
  }
}
