import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatEndScores } from '../archery/competition/card';
import { getRoundForBow } from '../archery/competition/entry';
import { isPermanentError } from '../api/apiError';
import {
  getTargetCards,
  indexedEndSchema,
  listOwnTargets,
  submitEnd,
  targetCardsSchema,
  type IndexedEnd,
  type TargetCards,
} from '../contract/competitionCards';
import type { Collection } from '../sync/localDatabase';
import { findInput, selectInputs } from '../sync/outbox';
import type { AccountCore } from './accountCore';

const POLL_INTERVAL_MS = 60_000;
const REFEREE_TARGET_MAX_AGE_DAYS = 30;

interface RecordTypes {
  /** The server's last version of each live target that the user can score, by `getTargetKey`. */
  targets: TargetCards;
  /** By entry id: ends that have left the outbox but are in no fetched card yet. */
  acknowledgedEnds: IndexedEnd[];
  /** The unconfirmed end of each card or match. */
  drafts: IndexedEnd;
}

type CardRecords = {
  [Name in keyof RecordTypes]: Record<string, RecordTypes[Name]>;
};

export interface CompetitionCardState extends CardRecords {
  fetchTarget(
    params: { competitionId: string; entryId: string },
    signal?: AbortSignal,
  ): Promise<TargetCards>;
  /** Stores the user's live cards for offline use. Never rejects. */
  refreshOwnTargets(): Promise<void>;
  /** Null removes the draft. */
  saveDraft(draftKey: string, draft: IndexedEnd | null): void;
}

function getTargetKey({ competition, targetNumber }: TargetCards): string {
  return `${competition.id}_${targetNumber}`;
}

/** After a swap two stored targets can hold the entry; the newer one is right. */
export function findStoredTarget(
  { targets }: Pick<CardRecords, 'targets'>,
  entryId: string,
): TargetCards | undefined {
  return Object.values(targets)
    .filter(({ cards }) => cards.some(card => card.id === entryId))
    .sort(
      (first, second) =>
        first.competition.revision - second.competition.revision,
    )
    .pop();
}

async function readRecordsById<Value>(
  collection: Collection<Value>,
): Promise<Record<string, Value>> {
  const ids = collection.listIds();
  const values = await collection.readMany(ids);
  return Object.fromEntries(
    values.flatMap((value, index) => (value ? [[ids[index], value]] : [])),
  );
}

/** What a competition card needs to open and take ends without a connection. */
export async function openCompetitionCardStore(
  { api, database, outbox, scheduler }: Omit<AccountCore, 'queryClient'>,
  userId: string,
): Promise<StoreApi<CompetitionCardState>> {
  const collections: {
    [Name in keyof RecordTypes]: Collection<RecordTypes[Name]>;
  } = {
    targets: database.getCollection('competitionTarget', targetCardsSchema),
    acknowledgedEnds: database.getCollection(
      'competitionEnds',
      z.array(indexedEndSchema),
    ),
    drafts: database.getCollection('competitionDraft', indexedEndSchema),
  };
  const records: CardRecords = {
    targets: await readRecordsById(collections.targets),
    acknowledgedEnds: await readRecordsById(collections.acknowledgedEnds),
    drafts: await readRecordsById(collections.drafts),
  };
  const loop = scheduler.addLoop(fetchOwnTargets, POLL_INTERVAL_MS);
  const store = createStore<CompetitionCardState>(() => ({
    ...records,
    fetchTarget,
    refreshOwnTargets: () => loop.runNow(),
    saveDraft: (draftKey, draft) => saveRecord('drafts', draftKey, draft),
  }));

  function saveRecord<Name extends keyof RecordTypes>(
    name: Name,
    id: string,
    value: RecordTypes[Name] | null,
  ): void {
    const { [id]: previousValue, ...otherValues } = store.getState()[name];
    if (value === null) {
      collections[name].remove(id);
      store.setState({ [name]: otherValues });
    } else {
      collections[name].set(id, value);
      store.setState({ [name]: { ...otherValues, [id]: value } });
    }
  }

  function isOwnTarget({ cards }: TargetCards): boolean {
    return cards.some(card => card.userId === userId);
  }

  function removeTargets(isObsolete: (target: TargetCards) => boolean): void {
    for (const target of Object.values(store.getState().targets).filter(
      isObsolete,
    )) {
      saveRecord('targets', getTargetKey(target), null);
    }
  }

  /** A refused end needs no attention once a referee has given the card the same scores. */
  function removeResolvedRejections({ competition, cards }: TargetCards): void {
    for (const write of outbox.store.getState().writes) {
      const input = write.rejection && findInput(write, submitEnd);
      const card = cards.find(({ id }) => id === input?.params.entryId);
      if (!input || !card) {
        continue;
      }
      const cardEnd = card.ends[input.body.endIndex];
      const { stages } = getRoundForBow(competition.roundCode, card.bowType);
      if (
        cardEnd &&
        formatEndScores(cardEnd, stages) === formatEndScores(input.body, stages)
      ) {
        outbox.removeWrite(write.id);
      }
    }
  }

  function saveTarget(target: TargetCards): void {
    const { competition, cards } = target;
    const { targets, acknowledgedEnds } = store.getState();
    const key = getTargetKey(target);
    if (competition.revision < (targets[key]?.competition.revision ?? 0)) {
      return;
    }
    const canScore =
      competition.status === 'live' &&
      (competition.isReferee || isOwnTarget(target));
    saveRecord('targets', key, canScore ? target : null);
    removeResolvedRejections(target);
    for (const { id, ends } of cards) {
      if (acknowledgedEnds[id]?.every(end => end.endIndex < ends.length)) {
        saveRecord('acknowledgedEnds', id, null);
      }
    }
  }

  async function fetchTarget(
    params: { competitionId: string; entryId: string },
    signal?: AbortSignal,
  ): Promise<TargetCards> {
    try {
      const target = await api.call(getTargetCards, { params }, { signal });
      saveTarget(target);
      if (target.competition.status !== 'live') {
        removeTargets(
          ({ competition }) => competition.id === params.competitionId,
        );
      }
      return target;
    } catch (error) {
      if (isPermanentError(error)) {
        removeTargets(({ cards }) =>
          cards.some(card => card.id === params.entryId),
        );
      }
      throw error;
    }
  }

  async function fetchOwnTargets(): Promise<void> {
    const previousTargets = Object.values(store.getState().targets).filter(
      isOwnTarget,
    );
    const { targets } = await api.call(listOwnTargets, {});
    targets.forEach(saveTarget);
    // A target that was neither listed nor saved during the request is no longer the user's.
    removeTargets(target => previousTargets.includes(target));
  }

  outbox.addAcknowledgmentListener(write => {
    for (const { params, body } of selectInputs([write], submitEnd)) {
      const earlierEnds =
        store.getState().acknowledgedEnds[params.entryId] ?? [];
      saveRecord('acknowledgedEnds', params.entryId, [...earlierEnds, body]);
    }
  });
  removeTargets(
    target =>
      !isOwnTarget(target) &&
      differenceInDays(new Date(), target.competition.date) >
        REFEREE_TARGET_MAX_AGE_DAYS,
  );
  return store;
}
