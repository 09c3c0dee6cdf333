import {
  buildMyTargetsFile,
  buildMyTargetsRows,
  type MyTargetsRow,
} from '../../../test/myTargetsFile';
import { repeatLabel } from '../../../test/sessionFactory';
import { previewImport } from '../../transfer/previewImport';
import { importArrow, importSession } from './importSession';

describe('faces', () => {
  test.each([
    ['WA Full (122cm)', 'wa122', 0.5],
    ['WA 6 Ring (80cm)', 'wa80_6ring', 0.5],
    ['WA 6 Ring (40cm)', 'wa40', 0.3],
    ['WA 5 Ring (80cm)', 'wa80_6ring', 10 / 24],
    ['WA 5 Ring (60cm)', 'wa60', 0.25],
    ['WA Vertical 3 Spot (40cm)', 'wa40_triple', 0.5],
    ['WA 3 Ring 3 Spot (40cm)', 'wa40_triple', 0.3],
    ['Vegas 3 Spot (40cm)', 'vegas3spot', 0.5],
    ['NFAA Indoor (40cm)', 'nfaa1', 0.5],
    ['NFAA Indoor 5 Spot (40cm)', 'nfaa5', 0.5],
    ['NFAA Hunter (35cm)', 'nfaa_hunter35', 0.5],
    ['Worcester (16in)', 'worcester', 0.5],
    ['WA Vollauflage (80cm)', 'wa80', 0.5],
    ['WA Campagne (60cm)', 'wa_field60', 0.5],
    ['WA Dikey 3 Nokta (60cm)', 'wa60_triple', 0.5],
    ['国际箭联六环靶 (80cm)', 'wa80_6ring', 0.5],
  ])('%s is %s, where x = 0.5 becomes %f', (target, faceCode, expectedX) => {
    const session = importSession([{ target, points: 'M', x: '0.5' }]);
    expect(session.stages[0]!.faceCode).toBe(faceCode);
    expect(session.ends[0]!.arrows[0]!.x).toBeCloseTo(expectedX);
  });

  test('arrows take the spots in turn', () => {
    const rows = buildMyTargetsRows(['9 9 9 9 9 9'], {
      target: 'Vegas 3 Spot (40cm)',
      x: '0.3',
    });
    expect(
      importSession(rows).ends[0]!.arrows.map(arrow => arrow.spot),
    ).toEqual([0, 1, 2, 0, 1, 2]);
  });

  test('an X is worth 5 on an NFAA face', () => {
    expect(
      importArrow({ target: 'NFAA Indoor (40cm)', points: 'X' }),
    ).toMatchObject({ value: 5, isX: true });
  });

  test('an X is worth 5 on a WA face that is scored from 5 to 1', () => {
    const file = buildMyTargetsFile(buildMyTargetsRows(['X 5 5', '4 4 3']));
    expect(previewImport(file).total).toBe(26);
  });

  test('an unknown face keeps its total until it is matched', () => {
    const rows = buildMyTargetsRows(['1 1 M'], {
      target: 'Hit or miss (30cm)',
    });
    expect(previewImport(buildMyTargetsFile(rows))).toMatchObject({
      total: 2,
      totalOnlyCount: 1,
      unmatchedNames: [{ kind: 'face', name: 'Hit or miss (30cm)' }],
    });
  });

  test('a matched face keeps its arrows', () => {
    const target = 'Hit or miss (30cm)';
    const session = importSession(buildMyTargetsRows(['1 1 M'], { target }), {
      faceCodes: new Map([[target, 'puta']]),
    });
    expect(session.ends[0]!.arrows.map(arrow => arrow.value)).toEqual([
      1, 1, 0,
    ]);
  });
});

describe('rounds', () => {
  function buildPortsmouth(overrides: MyTargetsRow = {}) {
    return buildMyTargetsRows(repeatLabel('9 9 9', 20), {
      roundName: 'Portsmouth',
      ...overrides,
    });
  }

  test('a real Portsmouth gets its round', () => {
    expect(importSession(buildPortsmouth()).roundCode).toBe('portsmouth');
  });

  test('a compound on a three-spot face gets that form of the round', () => {
    const rows = buildPortsmouth({
      bow: 'My compound',
      target: 'WA Vertical 3 Spot (60cm)',
    });
    expect(importSession(rows).roundCode).toBe('portsmouth_compound_triple');
  });

  test('a "Portsmouth" on a 40 cm face keeps only the name', () => {
    expect(
      importSession(buildPortsmouth({ target: 'WA Full (40cm)' })),
    ).toMatchObject({ roundCode: null, title: 'Portsmouth' });
  });

  test('60 arrows at 70 m without an 11 are no WA 660', () => {
    const rows = buildMyTargetsRows(repeatLabel('10 9 9 8 8 7', 10), {
      distance: '70m',
      target: 'WA Full (122cm)',
    });
    expect(importSession(rows)).toMatchObject({
      roundCode: null,
      stages: [{ faceCode: 'wa122' }],
    });
  });

  test('the archer chooses where several rounds fit', () => {
    const rows = buildMyTargetsRows(repeatLabel('10 9 9 8 8 7', 6), {
      distance: '30m',
      target: 'WA Full (80cm)',
    });
    expect(
      previewImport(buildMyTargetsFile(rows)).unmatchedNames,
    ).toMatchObject([
      {
        name: 'Practice',
        candidateCodes: expect.arrayContaining([
          'frostbite',
          'misc_3_doz_30m_80cm',
        ]),
      },
    ]);
  });

  test('five-zone points on "WA Full" make a York', () => {
    const rows = [
      [100, 12],
      [80, 8],
      [60, 4],
    ].flatMap(([yards, endCount], index) =>
      buildMyTargetsRows(repeatLabel('9 7 7 5 3 M', endCount!), {
        stage: index + 1,
        distance: `${yards}yd`,
        target: 'WA Full (122cm)',
        roundName: 'York',
      }),
    );
    expect(importSession(rows).roundCode).toBe('york');
  });
});
