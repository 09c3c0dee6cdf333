import {
  buildArrow,
  buildDeclaredSession,
  buildFinishedSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
  type ArrowInput,
} from '../../../test/sessionFactory';
import { scoreEnd } from '../../archery/endScore';
import { buildScoreSheet, buildSheetRows } from '../../archery/scoreSheet';
import {
  chooseTarget,
  confirmEnd,
  setSighter,
} from '../../archery/sessionEditing';
import { computeTotals } from '../../archery/totals';

describe('scoreEnd', () => {
  function getSheetValues(faceCode: string, inputs: ArrowInput[]) {
    const arrows = inputs.map(input => buildArrow(input, faceCode));
    const stage = buildStage({ faceCode, arrowsPerEnd: arrows.length });
    return scoreEnd({ arrows, isSighter: false }, stage).sortedScores.map(
      score => score.value,
    );
  }

  /** The middle of ring `value` on a triple face, whose rings are 0.2 units wide. */
  function tapTriple(value: number, spot: number) {
    return { x: (10.5 - value) * 0.2, y: 0, spot };
  }

  const sharedSpotEnd = [tapTriple(10, 0), tapTriple(9, 0), tapTriple(8, 1)];

  test('a 10 and a 9 in one spot and an 8 in another score 9, 8, M', () => {
    expect(getSheetValues('wa40_triple', sharedSpotEnd)).toEqual([9, 8, 0]);
  });

  test('a forfeited arrow counts as a miss in the totals', () => {
    const session = enterArrows(
      buildRoundSession('wa18_triple'),
      sharedSpotEnd,
    );
    expect(computeTotals(session)).toMatchObject({
      total: 17,
      tenCount: 0,
      hitCount: 2,
      arrowCount: 3,
    });
  });

  test('a miss beside a spot does not forfeit the arrow in it', () => {
    const miss = { x: 1.05, y: 0, spot: 0 };
    expect(
      getSheetValues('wa40_triple', [tapTriple(10, 0), miss, tapTriple(8, 1)]),
    ).toEqual([10, 8, 0]);
  });

  test('keypad arrows share no spot', () => {
    expect(getSheetValues('wa40_triple', ['10', '10', '9'])).toEqual([
      10, 10, 9,
    ]);
  });

  test('an end of six on a triple face allows two arrows in a spot', () => {
    const taps = [0, 0, 0, 1, 1, 2].map(spot => tapTriple(9, spot));
    expect(getSheetValues('wa40_triple', taps)).toEqual([9, 9, 9, 9, 9, 0]);
  });

  test.each([
    ['nfaa5', [5, 5, 5, 5, 5]],
    ['ifaa_indoor5', [5, 5, 5, 5, 0]],
  ])('five 5s in four spots of %s score %j', (faceCode, expected) => {
    const taps = [0, 0, 1, 2, 3].map(spot => ({ x: 0.4, y: 0, spot }));
    expect(getSheetValues(faceCode, taps)).toEqual(expected);
  });
});

describe('computeTotals', () => {
  test('9, 9, 8, M, 10, X total 46 and average 7.67', () => {
    const session = enterArrows(buildRoundSession(), [
      '9',
      '9',
      '8',
      'M',
      '10',
      'X',
    ]);
    expect(computeTotals(session)).toMatchObject({
      total: 46,
      maxTotal: 60,
      average: expect.closeTo(7.67),
      xCount: 1,
      tenCount: 2,
      nineCount: 2,
    });
  });

  test('a York of sevens has 1008, 144 hits and no golds', () => {
    expect(computeTotals(buildFinishedSession('york', '7'))).toMatchObject({
      total: 1008,
      hitCount: 144,
      goldCount: 0,
    });
  });

  test('a York of nines has 144 golds', () => {
    expect(computeTotals(buildFinishedSession('york', '9')).goldCount).toBe(
      144,
    );
  });

  test('a Portsmouth of 59 sevens and a miss has 413, 59 hits and averages 6.88', () => {
    const session = buildFinishedSession('portsmouth', [
      ...repeatLabel('7', 59),
      'M',
    ]);
    expect(computeTotals(session)).toMatchObject({
      total: 413,
      hitCount: 59,
      average: expect.closeTo(6.88),
    });
  });

  test('an X worth 5 is not a ten', () => {
    expect(
      computeTotals(buildFinishedSession('nfaa_300', ['X', '5', '4'])),
    ).toMatchObject({
      total: 14,
      xCount: 1,
      tenCount: 0,
      goldCount: 2,
      secondValueCount: 1,
    });
  });

  test('a card without arrows has no average', () => {
    expect(computeTotals(buildRoundSession()).average).toBeNull();
  });

  test('a declared score leaves unstated counts unknown', () => {
    const session = buildDeclaredSession('portsmouth', {
      total: 540,
      hitCount: 60,
    });
    expect(computeTotals(session)).toMatchObject({
      total: 540,
      maxTotal: 600,
      arrowCount: 60,
      average: 9,
      hitCount: 60,
      goldCount: null,
      tenCount: null,
    });
  });
});

describe('ends of 27 and 24, then an empty end', () => {
  const session = enterArrows(buildRoundSession('portsmouth'), [
    '9',
    '9',
    '9',
    '8',
    '8',
    '8',
  ]);

  test('average 8.5', () => {
    expect(computeTotals(session).average).toBe(8.5);
  });

  test('give two rows with running totals', () => {
    expect(buildSheetRows(session)).toMatchObject([
      { endNumber: 1, subtotal: 27, runningTotal: 27 },
      { endNumber: 2, subtotal: 24, runningTotal: 51 },
    ]);
  });
});

describe('the score sheet', () => {
  test('totals each distance of a York', () => {
    const sections = buildScoreSheet(buildFinishedSession('york', '7'));
    expect(
      sections.map(section => [section.stage?.distance, section.totals.total]),
    ).toEqual([
      [100, 504],
      [80, 336],
      [60, 168],
    ]);
  });

  test('lists an X before a 10', () => {
    const [row] = buildSheetRows(
      buildFinishedSession('wa18', ['M', '10', 'X']),
    );
    expect(row?.sortedScores.map(score => score.arrowIndex)).toEqual([2, 1, 0]);
  });

  test('neither numbers nor accumulates sighters', () => {
    const sighted = confirmEnd(
      setSighter(enterArrows(buildRoundSession('wa18'), ['7']), true),
    );
    expect(buildSheetRows(enterArrows(sighted, ['9']))).toMatchObject([
      { endNumber: null, runningTotal: null },
      { endNumber: 1, runningTotal: 9 },
    ]);
  });

  test('lists a course as one section in shooting order', () => {
    const course = chooseTarget(
      buildRoundSession('wa_field_12_red_marked'),
      11,
    );
    expect(
      buildScoreSheet(enterArrows(course, repeatLabel('5', 6))),
    ).toMatchObject([
      {
        stage: null,
        rows: [{ stage: { distance: 60 } }, { stage: { distance: 10 } }],
      },
    ]);
  });
});
