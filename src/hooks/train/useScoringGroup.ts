import {
  CommonActions,
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Session } from '../../archery/session';
import {
  addEnd,
  assignRound,
  finishSession,
} from '../../archery/sessionEditing';
import { isCardComplete } from '../../archery/sessionProgress';
import { findNextCard, selectGroupCards } from '../../transfer/guestCards';
import { useAccount } from '../useAccount';
import { useSession } from '../useSession';

/** The cards that are scored together on this phone. */
export interface ScoringGroup {
  /** In shooting order; one card for an archer alone; empty while loading. */
  cards: Session[];
  showCard(sessionId: string): void;
  showNextCard(): void;
  /** Plans one more end on every card of a practice. */
  addEnd(): void;
  /** Finishes the complete ones. `roundCode`, chosen for a practice, applies to those that fit it. */
  finishGuestCards(roundCode: string | null): void;
}

function useGroupCards(sessionId: string): Session[] {
  const { sessions } = useAccount();
  const session = useSession(sessionId);
  const startedAt = session?.startedAt;
  const candidateIds = useMemo(
    () => (startedAt ? sessions.index.listIdsStartedAt(startedAt) : []),
    [sessions, startedAt],
  );
  useEffect(() => {
    candidateIds.forEach(id => void sessions.loadSession(id));
  }, [sessions, candidateIds]);
  const candidates = useStore(
    sessions.store,
    useShallow(state => candidateIds.map(id => state.loadedSessions[id])),
  );
  return session && !candidates.includes(undefined)
    ? selectGroupCards(
        candidates.flatMap(candidate => candidate ?? []),
        session,
      )
    : [];
}

/**
 * The card on show is the route's `sessionId`, so a killed app reopens on the same archer.
 * A finished card gives way to an unfinished one, and the last to the session's details.
 */
export function useScoringGroup(sessionId: string): ScoringGroup {
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const cards = useGroupCards(sessionId);
  const unfinishedCards = cards.filter(card => card.finishedAt === null);
  const isFinished = cards.some(
    card => card.id === sessionId && card.finishedAt !== null,
  );
  const unfinishedId = unfinishedCards[0]?.id;
  const firstId = cards[0]?.id;

  // Another device can finish the card too.
  useFocusEffect(
    useCallback(() => {
      if (isFinished) {
        navigation.dispatch(
          unfinishedId
            ? CommonActions.setParams({ sessionId: unfinishedId })
            : StackActions.replace('SessionDetail', { sessionId: firstId }),
        );
      }
    }, [isFinished, unfinishedId, firstId, navigation]),
  );

  function showCard(id: string): void {
    navigation.dispatch(CommonActions.setParams({ sessionId: id }));
  }

  return {
    cards,
    showCard,
    showNextCard() {
      // After the last end the turn returns to the first archer, who finishes the session.
      const nextCard = findNextCard(cards, sessionId) ?? unfinishedCards[0];
      if (nextCard && nextCard.id !== sessionId) showCard(nextCard.id);
    },
    addEnd() {
      unfinishedCards.forEach(card => sessions.editSession(card.id, addEnd));
    },
    finishGuestCards(roundCode) {
      const finishedAt = new Date().toISOString();
      for (const { id } of unfinishedCards.filter(
        card => card.guest && isCardComplete(card),
      )) {
        sessions.editSession(id, card => {
          const finished = finishSession(card, finishedAt);
          return roundCode === null
            ? finished
            : assignRound(finished, roundCode);
        });
      }
    },
  };
}
