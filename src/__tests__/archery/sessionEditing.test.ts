import {
  buildArrow,
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import { FACES } from '../../archery/faces';
import type { Session } from '../../archery/session';
import {
  addArrows,
  addEnd,
  chooseTarget,
  confirmEnd,
  finishSession,
  replaceArrow,
  setSighter,
  undoArrow,
} from '../../archery/sessionEditing';
import { getOpenEnd, isCardComplete } from '../../archery/sessionProgress';
import { computeTotals } from '../../archery/totals';

const FINISHED_AT = '2026-06-13T10:00:00.000Z';

function startRound(labels: string[]) {
  return enterArrows(buildRoundSession('wa720_70'), labels);
}

function getOpenValues(session: Session) {
  return getOpenEnd(session)?.end.arrows.map(arrow => arrow.value);
}

describe('addArrows', () => {
  test('keeps entry order', () => {
    const session = addArrows(startRound(['7']), [
      buildArrow('10'),
      buildArrow('8'),
    ]);
    expect(getOpenValues(session)).toEqual([7, 10, 8]);
  });

  test('does not mutate its input', () => {
    const session = startRound(['7']);
    addArrows(session, [buildArrow('10')]);
    expect(getOpenValues(session)).toEqual([7]);
  });

  test('keeps the identity of earlier ends', () => {
    const session = startRound(repeatLabel('9', 6));
    expect(addArrows(session, [buildArrow('8')]).ends[0]).toBe(session.ends[0]);
  });

  test('adds nothing when the arrows overflow the end', () => {
    const session = startRound(repeatLabel('9', 5));
    expect(addArrows(session, [buildArrow('8'), buildArrow('8')])).toBe(
      session,
    );
  });

  test('adds nothing when the face lacks one of the values', () => {
    const session = buildRoundSession('york');
    expect(addArrows(session, [buildArrow('9'), buildArrow('8')])).toBe(
      session,
    );
  });

  test('adds nothing to a finished session', () => {
    const session = buildFinishedSession('wa720_70', ['9']);
    expect(addArrows(session, [buildArrow('9')])).toBe(session);
  });
});

describe('corrections', () => {
  test('replaceArrow changes only the indexed arrow', () => {
    const session = replaceArrow(
      startRound(['7', '8', '9']),
      1,
      buildArrow('M'),
    );
    expect(getOpenValues(session)).toEqual([7, 0, 9]);
  });

  test('replaceArrow refuses an index without an arrow', () => {
    const session = startRound(['7']);
    expect(replaceArrow(session, 1, buildArrow('9'))).toBe(session);
  });

  test('undoArrow removes the last arrow entered', () => {
    expect(getOpenValues(undoArrow(startRound(['7', '10'])))).toEqual([7]);
  });

  test('undoArrow leaves a confirmed end locked', () => {
    const session = startRound(repeatLabel('9', 6));
    expect(undoArrow(session)).toBe(session);
  });

  test('72 nines with three undone and entered again total 648', () => {
    const undone = undoArrow(
      undoArrow(undoArrow(startRound(repeatLabel('9', 70)))),
    );
    expect(
      computeTotals(enterArrows(undone, repeatLabel('9', 5))),
    ).toMatchObject({ arrowCount: 72, total: 648 });
  });
});

describe('confirmEnd', () => {
  test.each(FACES)(
    'an end of misses on $code scores 0 and opens the next',
    face => {
      const stage = buildStage({ faceCode: face.code, arrowsPerEnd: 3 });
      const misses = repeatLabel(face.keys.at(-1)!.label, 3);
      const session = enterArrows(buildPracticeSession([stage]), misses);
      expect(computeTotals(session)).toMatchObject({
        total: 0,
        arrowCount: 3,
        xCount: 0,
        hitCount: 0,
      });
      expect(getOpenEnd(session)).toMatchObject({
        endNumber: 2,
        remainingArrowCount: 3,
      });
    },
  );

  test('refuses a scoring end that is not full', () => {
    const session = startRound(['9']);
    expect(confirmEnd(session)).toBe(session);
  });

  test.each([
    [72, 'wa122'],
    [73, 'wa80'],
  ])('arrow %d of a WA 1440 is on %s', (arrowNumber, expected) => {
    const session = enterArrows(
      buildRoundSession('wa1440_90'),
      repeatLabel('9', arrowNumber - 1),
    );
    expect(getOpenEnd(session)?.face.code).toBe(expected);
  });

  test('opens no end after the last planned one', () => {
    expect(getOpenEnd(startRound(repeatLabel('9', 72)))).toBeNull();
  });
});

test('a session restored from JSON reopens on the same arrow', () => {
  const restored = JSON.parse(JSON.stringify(startRound(repeatLabel('9', 9))));
  expect(getOpenEnd(restored)).toMatchObject({
    endNumber: 2,
    remainingArrowCount: 3,
  });
});

describe('sighters', () => {
  const session = confirmEnd(setSighter(startRound(['X', '9']), true));

  test('are followed by the first scoring end', () => {
    expect(getOpenEnd(session)).toMatchObject({
      endIndex: 1,
      endNumber: 1,
      end: { isSighter: false },
    });
  });

  test('use none of the planned ends and add no points', () => {
    const complete = enterArrows(session, repeatLabel('8', 72));
    expect(computeTotals(complete)).toMatchObject({
      total: 576,
      arrowCount: 72,
      xCount: 0,
    });
  });

  test('are refused when 300 ends are planned', () => {
    const longest = buildPracticeSession([buildStage({ plannedEnds: 300 })]);
    expect(setSighter(longest, true)).toBe(longest);
  });
});

describe('chooseTarget', () => {
  const course = buildRoundSession('wa_field_12_red_marked');

  test('moves the open end to that target', () => {
    expect(getOpenEnd(chooseTarget(course, 11))?.stage).toMatchObject({
      faceCode: 'wa_field80',
      distance: 60,
    });
  });

  test('refuses a target that has been shot', () => {
    const session = enterArrows(chooseTarget(course, 11), ['6', '5', '4']);
    expect(chooseTarget(session, 11)).toBe(session);
  });

  test('keeps entered arrows, without the spots of the previous face', () => {
    const session = chooseTarget(
      enterArrows(course, [{ x: 0, y: 0, spot: 2 }]),
      11,
    );
    expect(getOpenEnd(session)?.end.arrows).toMatchObject([
      { value: 6, spot: null },
    ]);
  });

  test('refuses to reorder the distances of a target round', () => {
    const session = buildRoundSession('york');
    expect(chooseTarget(session, 2)).toBe(session);
  });
});

describe('addEnd', () => {
  test('reopens a full practice card', () => {
    const session = enterArrows(buildPracticeSession(), repeatLabel('9', 30));
    expect(getOpenEnd(addEnd(session))?.endNumber).toBe(6);
  });

  test('opens no second end while one is open', () => {
    expect(addEnd(buildPracticeSession()).ends).toHaveLength(1);
  });

  test('refuses to extend a preset', () => {
    const session = buildRoundSession('portsmouth');
    expect(addEnd(session)).toBe(session);
  });
});

describe('finishSession', () => {
  test('keeps the arrows of a partly filled end', () => {
    const session = finishSession(startRound(['9', '8']), FINISHED_AT);
    expect(session.ends).toMatchObject([
      { confirmed: true, arrows: [{ value: 9 }, { value: 8 }] },
    ]);
  });

  test('removes an empty open end', () => {
    expect(
      finishSession(startRound(repeatLabel('9', 6)), FINISHED_AT).ends,
    ).toHaveLength(1);
  });

  test('leaves a card that is one arrow short incomplete', () => {
    expect(
      isCardComplete(
        finishSession(startRound(repeatLabel('9', 71)), FINISHED_AT),
      ),
    ).toBe(false);
  });

  test('keeps the first finishedAt when repeated', () => {
    const session = finishSession(startRound(['9']), FINISHED_AT);
    expect(finishSession(session, '2026-06-14T10:00:00.000Z').finishedAt).toBe(
      FINISHED_AT,
    );
  });

  test('a short Portsmouth leaves the next one its 20 ends', () => {
    buildFinishedSession('portsmouth', repeatLabel('9', 57));
    expect(buildRoundSession('portsmouth').stages).toMatchObject([
      { plannedEnds: 20 },
    ]);
  });
});
