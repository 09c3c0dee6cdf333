import { buildRuling } from '../../../test/competitionFactory';
import { buildArrow } from '../../../test/sessionFactory';
import {
  applyRulings,
  computeEntryResult,
  type ArrowRuling,
} from '../../archery/competition/card';
import { roundByCode } from '../../archery/rounds';

describe('on a triple face with a 10 and a 9 in one spot and an 8 in another', () => {
  const { stages } = roundByCode('wa18_triple');
  const arrows = [
    { ...buildArrow('10'), x: 0.15, y: 0, spot: 0 },
    { ...buildArrow('9'), x: 0.3, y: 0, spot: 0 },
    { ...buildArrow('8'), x: 0.5, y: 0, spot: 1 },
  ];

  function computeTotal(rulings: ArrowRuling[]) {
    const ends = applyRulings(
      { enteredEnds: [{ stageIndex: 0, arrows }], disputes: [], rulings },
      stages,
    );
    return computeEntryResult(ends, stages).total;
  }

  test('the 10 is a miss', () => {
    expect(computeTotal([])).toBe(9 + 8);
  });

  test('the 10 stays a miss when a referee changes the 9', () => {
    expect(computeTotal([buildRuling('9', '8', { arrowIndex: 1 })])).toBe(
      8 + 8,
    );
  });

  test('a referee can give the 10 back', () => {
    expect(computeTotal([buildRuling('M', '10')])).toBe(10 + 9 + 8);
  });
});
