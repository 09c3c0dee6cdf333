import {
  getCategory,
  type AgeGroup,
  type Bowstyle,
  type Gender,
} from '../../archery/category';
import {
  classification,
  listClassThresholds,
} from '../../archery/classification';
import { roundByCode } from '../../archery/rounds';
import sample from './fixtures/classifications.json';

const ADULT = { gender: 'open', ageGroup: 'adult' } as const;

function listMinScores(roundCode: string, bowstyle: Bowstyle) {
  return listClassThresholds(roundByCode(roundCode), {
    ...ADULT,
    bowstyle,
  }).map(({ minScore }) => minScore);
}

test.each(
  sample.rows as [string, Bowstyle, Gender, AgeGroup, number, string][],
)(
  '%s, %s %s %s: %i is %s',
  (roundCode, bowstyle, gender, ageGroup, score, expected) => {
    expect(
      classification(roundByCode(roundCode), score, {
        bowstyle,
        gender,
        ageGroup,
      }),
    ).toBe(expected);
  },
);

test('an adult open recurve has nine thresholds on the WA 70 m', () => {
  expect(listMinScores('wa720_70', 'recurve')).toEqual([
    185, 259, 343, 425, 496, 552, 597, 631, 659,
  ]);
});

test.each(['traditional', 'flatbow'] as const)(
  '%s counts as barebow',
  bowstyle => {
    expect(listMinScores('york', bowstyle)).toEqual(
      listMinScores('york', 'barebow'),
    );
  },
);

test('the six-ring face has the classes of its event', () => {
  expect(listMinScores('wa720_50_c_6ring', 'compound')).toEqual(
    listMinScores('wa720_50_c', 'compound'),
  );
});

test('a round outside the scheme has no class', () => {
  expect(
    classification(roundByCode('nfaa_300'), 300, {
      ...ADULT,
      bowstyle: 'recurve',
    }),
  ).toBeNull();
});

test.each([
  ['traditional', 'longbow'],
  ['recurve', 'recurve'],
] as const)(
  "a longbow archer's %s session is classed as %s",
  (bowType, bowstyle) => {
    expect(getCategory(bowType, { ...ADULT, isLongbow: true }).bowstyle).toBe(
      bowstyle,
    );
  },
);
