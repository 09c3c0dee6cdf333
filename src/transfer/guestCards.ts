import { z } from 'zod';
import { matchesRound } from '../archery/roundDetection';
import { getRoundStages, roundByCode, ROUNDS } from '../archery/rounds';
import { BOW_TYPES, type Session } from '../archery/session';
import { createSession } from '../archery/sessionEditing';
import { getOpenEnd, isCourseSession } from '../archery/sessionProgress';
import { sessionSchema } from '../contract/sessionSchema';
import { isRoundVariant, selectRoundForBow } from './roundNames';

export const MAX_GUEST_COUNT = 3;

export const guestSetupSchema = z.object({
  name: sessionSchema.shape.guest.unwrap().shape.name,
  bowType: z.enum(BOW_TYPES),
  /** Null takes the host's faces, or those that the round sets for `bowType`. */
  faceCode: z.string().nullable(),
});
export type GuestSetup = z.infer<typeof guestSetupSchema>;

/** A guest shoots the host's distances and ends. On a face that the round does not allow, that is practice. */
function planGuestCard(
  host: Session,
  { bowType, faceCode }: GuestSetup,
): { roundCode: string } | Pick<Session, 'stages'> {
  const round =
    host.roundCode === null
      ? null
      : selectRoundForBow(roundByCode(host.roundCode), bowType);
  if (faceCode === null || isCourseSession(host)) {
    return round ? { roundCode: round.code } : { stages: host.stages };
  }
  const stages = (round ? getRoundStages(round) : host.stages).map(stage => ({
    ...stage,
    faceCode,
  }));
  const variant =
    round &&
    ROUNDS.find(
      candidate =>
        matchesRound(stages, candidate) && isRoundVariant(candidate, round),
    );
  return variant ? { roundCode: variant.code } : { stages };
}

/** The card shares the host's `startedAt`, by which it is found in the session index. */
export function createGuestCard(
  host: Session,
  guest: GuestSetup,
  id: string,
): Session {
  return createSession({
    ...planGuestCard(host, guest),
    id,
    origin: 'guest',
    guest: { name: guest.name, hostSessionId: host.id },
    bowType: guest.bowType,
    shotDate: host.shotDate,
    startedAt: host.startedAt,
  });
}

/** The host's card, then the guests' in the order of their time-ordered ids. */
export function selectGroupCards(
  sessions: Session[],
  member: Session,
): Session[] {
  const hostId = member.guest?.hostSessionId ?? member.id;
  const guestCards = sessions
    .filter(session => session.guest?.hostSessionId === hostId)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return [...sessions.filter(session => session.id === hostId), ...guestCards];
}

/** The next card in turn that has an end to score; null if no other card has one. */
export function findNextCard(
  cards: Session[],
  currentId: string,
): Session | null {
  const index = cards.findIndex(card => card.id === currentId);
  const cardsInTurn = [...cards.slice(index + 1), ...cards.slice(0, index)];
  return cardsInTurn.find(card => getOpenEnd(card) !== null) ?? null;
}
