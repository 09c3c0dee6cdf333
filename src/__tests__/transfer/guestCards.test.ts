import {
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
} from '../../../test/sessionFactory';
import {
  createGuestCard,
  findNextCard,
  selectGroupCards,
} from '../../transfer/guestCards';

const GUEST = { name: 'Bo', bowType: 'recurve', faceCode: null } as const;

test.each([
  ['portsmouth', 'barebow', null, 'portsmouth'],
  ['portsmouth', 'compound', null, 'portsmouth_compound'],
  ['portsmouth_compound', 'recurve', null, 'portsmouth'],
  ['wa720_50_c', 'barebow', null, 'wa720_50_b'],
  ['portsmouth', 'recurve', 'wa60_triple', 'portsmouth_triple'],
  ['portsmouth', 'recurve', 'wa122', null],
  ['ifaa_field', 'recurve', 'wa122', 'ifaa_field'],
] as const)(
  'beside a %s, a %s on the face %s shoots %s',
  (hostRoundCode, bowType, faceCode, expected) => {
    const card = createGuestCard(
      buildRoundSession(hostRoundCode),
      { ...GUEST, bowType, faceCode },
      'guest',
    );
    expect(card.roundCode).toBe(expected);
  },
);

test("a guest in a practice shoots the host's distance and ends on their own face", () => {
  const card = createGuestCard(
    buildPracticeSession(),
    { ...GUEST, faceCode: 'wa80' },
    'guest',
  );
  expect(card.stages).toEqual([
    {
      faceCode: 'wa80',
      distance: 70,
      unit: 'm',
      arrowsPerEnd: 6,
      plannedEnds: 5,
    },
  ]);
});

test("a group is the host and then the host's guests", () => {
  const host = buildRoundSession();
  const first = createGuestCard(host, GUEST, 'guest-1');
  const second = createGuestCard(host, GUEST, 'guest-2');
  expect(
    selectGroupCards([second, buildRoundSession(), first, host], second),
  ).toEqual([host, first, second]);
});

describe('findNextCard', () => {
  const first = buildRoundSession();
  const retired = buildFinishedSession('wa720_70', ['9']);
  const last = buildRoundSession();

  test('skips an archer who has finished', () => {
    expect(findNextCard([first, retired, last], first.id)).toBe(last);
  });

  test('returns to the first archer after the last', () => {
    expect(findNextCard([first, retired, last], last.id)).toBe(first);
  });

  test('is null when nobody else has an end to score', () => {
    expect(findNextCard([first, retired], first.id)).toBeNull();
  });
});
