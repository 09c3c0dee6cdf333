import { RECURVE_OPEN } from '../../../dev/server/competitionSetup';
import { FINAL_MATCH_NUMBER } from '../../../src/archery/competition/bracket';
import * as brackets from '../../../src/contract/competitionBrackets';
import * as cards from '../../../src/contract/competitionCards';
import * as entries from '../../../src/contract/competitionEntries';
import * as competitions from '../../../src/contract/competitions';
import { buildEnd, buildRuling, buildScores } from '../../competitionFactory';
import { TIED_MATCH_NUMBER, type DemoRecords } from './demoRecords';
import type { RequestSample } from './requestSample';

const getDetailsInput = () => ({
  body: { name: 'Spring Open', date: '2027-04-03', roundCode: 'wa18' },
});
const getBracketInput = ({ bracketParams }: DemoRecords) => ({
  params: bracketParams,
});

export const COMPETITION_SAMPLES: RequestSample[] = [
  [competitions.listCompetitions, 'athlete', 'refused'],
  [competitions.createCompetition, 'admin', 'refused', getDetailsInput],
  [competitions.updateCompetition, 'admin', 'refused', getDetailsInput],
  [
    competitions.deleteCompetition,
    'admin',
    'refused',
    ({ emptyDraftParams }) => ({ params: emptyDraftParams }),
  ],
  [competitions.getBoard, 'athlete', 'refused'],
  [
    competitions.getBoardChanges,
    'athlete',
    'refused',
    () => ({ query: { sinceRevision: 0 } }),
  ],
  [
    competitions.setReferees,
    'admin',
    'refused',
    ({ refereeMemberId }) => ({ body: { memberIds: [refereeMemberId] } }),
  ],

  [
    entries.enterMembers,
    'admin',
    'refused',
    ({ unlinkedMemberId }) => ({
      body: { ...RECURVE_OPEN, memberIds: [unlinkedMemberId] },
    }),
  ],
  [
    entries.putGuest,
    'admin',
    'refused',
    ({ guestParams }) => ({
      params: guestParams,
      body: { ...RECURVE_OPEN, name: 'Rhys' },
    }),
  ],
  [
    entries.setEntryCategory,
    'admin',
    'refused',
    () => ({ body: RECURVE_OPEN }),
  ],
  [
    entries.setEntryStatus,
    'admin',
    'refused',
    () => ({ body: { status: 'retired' } }),
  ],
  [entries.moveEntry, 'admin', 'refused', () => ({ body: { slotIndex: 1 } })],
  [
    entries.removeEntry,
    'admin',
    'refused',
    ({ guestParams }) => ({ params: guestParams }),
  ],
  [entries.drawTargets, 'admin', 'refused'],

  [competitions.startCompetition, 'admin', 'refused'],
  [cards.listOwnTargets, 'athlete', 'allowed'],
  [cards.getTargetCards, 'athlete', 'refused'],
  [cards.submitEnd, 'athlete', 'refused', () => ({ body: buildEnd('10 9 8') })],
  [
    cards.disputeArrow,
    'athlete',
    'refused',
    () => ({ body: { endIndex: 0, arrowIndex: 0 } }),
  ],
  [cards.listDisputes, 'referee', 'refused'],
  [
    cards.resolveArrow,
    'referee',
    'refused',
    () => ({ body: buildRuling('10', '9') }),
  ],
  [cards.listRulings, 'referee', 'refused'],
  [
    competitions.closeCompetition,
    'admin',
    'refused',
    () => ({ body: { unfinishedCardCount: 2, disputeCount: 0 } }),
  ],

  [brackets.listBrackets, 'athlete', 'refused', getBracketInput],
  [brackets.getBracket, 'athlete', 'refused', getBracketInput],
  [
    brackets.deleteBracket,
    'admin',
    'refused',
    ({ emptyBracketParams }) => ({ params: emptyBracketParams }),
  ],
  [
    brackets.createBracket,
    'admin',
    'refused',
    ({ bracketParams }) => ({
      params: bracketParams,
      body: {
        ...RECURVE_OPEN,
        bowType: 'compound',
        cutSize: 8,
        shootOffWinnerIds: [],
      },
    }),
  ],
  [
    brackets.callNearestArrow,
    'referee',
    'refused',
    ({ bracketParams }) => ({
      params: bracketParams,
      body: { matchNumber: TIED_MATCH_NUMBER, endIndex: 5, nearestSide: 0 },
    }),
  ],
  [
    brackets.resolveMatchArrow,
    'referee',
    'refused',
    ({ bracketParams, tiedEntryId }) => ({
      params: bracketParams,
      body: {
        ...buildRuling('9', '9'),
        matchNumber: TIED_MATCH_NUMBER,
        entryId: tiedEntryId,
      },
    }),
  ],
  [
    brackets.submitMatchEnd,
    'referee',
    'refused',
    ({ bracketParams, topSeedEntryId }) => ({
      params: bracketParams,
      body: {
        matchNumber: FINAL_MATCH_NUMBER,
        entryId: topSeedEntryId,
        endIndex: 0,
        scores: buildScores('10 9 8'),
      },
    }),
  ],
];
