import { createWriteMetadata } from '../../dev/server/syncDevice';
import type { Session } from '../../src/archery/session';
import { SESSION_LIMITS } from '../../src/contract/sessionSchema';
import type { WriteMetadata } from '../../src/contract/sessions';
import {
  buildArrow,
  buildPracticeSession,
  buildStage,
} from '../sessionFactory';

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

/** 7,200 positioned arrows; about 750 kB of JSON. */
export function buildLargestSession() {
  const { maxEnds, maxArrowsPerEnd } = SESSION_LIMITS;
  const arrow = buildArrow({
    x: -0.012345678901234567,
    y: -0.012345678901234567,
  });
  const end = {
    stageIndex: 0,
    isSighter: false,
    confirmed: true,
    arrows: Array(maxArrowsPerEnd).fill(arrow),
  };
  return buildPracticeSession(
    [buildStage({ arrowsPerEnd: maxArrowsPerEnd, plannedEnds: maxEnds })],
    {
      ends: Array(maxEnds).fill(end),
    },
  );
}
