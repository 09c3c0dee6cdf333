import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { getTargetNumber } from '../../archery/competition/draw';
import {
  getTargetCards,
  type TargetCards,
} from '../../contract/competitionCards';
import type {
  Broadcast,
  BroadcastName,
} from '../../contract/competitionEvents';
import { findStoredTarget } from '../../stores/competitionCardStore';
import { createLocalCard, type LocalCard } from '../../stores/localCard';
import { useAccount } from '../useAccount';
import { getQueryKey } from '../useApiQuery';
import { useLiveRefetch } from './useLiveView';

export interface LocalTarget extends Omit<TargetCards, 'cards'> {
  cards: LocalCard[];
}

interface TargetQuery {
  data: LocalTarget | undefined;
  error: Error | null;
  refetch(): unknown;
}

function selectNewerTarget(
  stored: TargetCards | undefined,
  fetched: TargetCards | undefined,
): TargetCards | undefined {
  return stored &&
    stored.competition.revision >= (fetched?.competition.revision ?? 0)
    ? stored
    : fetched;
}

/** `target` with what this device has added to its cards. */
function useLocalTarget(
  target: TargetCards | undefined,
): LocalTarget | undefined {
  const { competitionCards, outbox } = useAccount();
  const acknowledgedEnds = useStore(
    competitionCards,
    state => state.acknowledgedEnds,
  );
  const writes = useStore(outbox.store, state => state.writes);
  return useMemo(
    () =>
      target && {
        ...target,
        cards: target.cards.map(card =>
          createLocalCard(card, acknowledgedEnds[card.id] ?? [], writes),
        ),
      },
    [target, acknowledgedEnds, writes],
  );
}

/** The live cards of the target that `entryId` shoots on. */
export function useTargetCards(
  competitionId: string,
  entryId: string,
): TargetQuery {
  const { competitionCards } = useAccount();
  const params = { competitionId, entryId };
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(getTargetCards, { params }),
    queryFn: ({ signal }) =>
      competitionCards.getState().fetchTarget(params, signal),
    subscribed: useIsFocused(),
  });
  const storedTarget = useStore(competitionCards, state =>
    findStoredTarget(state, entryId),
  );
  const target = selectNewerTarget(storedTarget, data);
  const targetNumber = target?.targetNumber;

  const isAffected = useCallback(
    (name: BroadcastName, { entries }: Broadcast) =>
      name === 'competition:update' ||
      name === 'entry:update' ||
      entries.some(entry => getTargetNumber(entry.slotIndex) === targetNumber),
    [targetNumber],
  );
  useLiveRefetch(competitionId, getTargetCards, isAffected);
  return { data: useLocalTarget(target), error, refetch };
}
