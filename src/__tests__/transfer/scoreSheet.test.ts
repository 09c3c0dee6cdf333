import {
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import type { Session } from '../../archery/session';
import { setSighter } from '../../archery/sessionEditing';
import { createI18n } from '../../i18n/i18n';
import { renderPageHtml } from '../../transfer/sheet/pageHtml';
import { createScoreSheetPage } from '../../transfer/sheet/scoreSheetPage';

async function createPage(session: Session, archerName = 'Ada') {
  const { t } = await createI18n('en');
  return createScoreSheetPage(t, session, {
    archerName,
    bow: 'Recurve',
    category: 'Adult, Female',
    club: '',
    venue: '',
    date: '13 June 2026',
  });
}

/** The page's text, with one string for each printed line. */
async function readSheetLines(session: Session) {
  const { texts } = await createPage(session);
  return texts
    .map(({ text, y }, index) =>
      y - (texts[index - 1]?.y ?? y) > 5 ? `\n${text}` : ` ${text}`,
    )
    .join('')
    .trim()
    .split('\n');
}

describe('a York of 144 nines', () => {
  const york = buildFinishedSession('york', '9');

  test('has 12 dozens of 108 with running totals', async () => {
    const dozens = (await readSheetLines(york)).filter(line =>
      line.startsWith('9 '),
    );
    expect(dozens).toEqual(
      Array.from(
        { length: 12 },
        (_, index) =>
          `9 9 9 9 9 9 54 9 9 9 9 9 9 54 108 12 12 0 ${108 * (index + 1)}`,
      ),
    );
  });

  test('has distance totals, 1296, 144 hits and 144 golds', async () => {
    expect(
      (await readSheetLines(york)).filter(line => line.includes(' total ')),
    ).toEqual([
      'Distance total 648 72 72 0',
      'Distance total 432 48 48 0',
      'Distance total 216 24 24 0',
      'Grand total 1296 144 144 0',
    ]);
  });

  test('names the archer, bow, category, round and date, and has signature lines', async () => {
    expect(await readSheetLines(york)).toEqual(
      expect.arrayContaining([
        'York',
        'Ada Recurve Adult, Female',
        '13 June 2026',
        "Archer's signature Witness's signature Witness's name",
      ]),
    );
  });

  test('fits the page at full size', async () => {
    expect((await createPage(york)).viewBox).toBe('0 0 595 830');
  });
});

test('ends are written highest first', async () => {
  const lines = await readSheetLines(
    buildFinishedSession('wa720_70', ['9', '9', '8', 'M', '10', 'X']),
  );
  expect(lines).toContain('X 10 9 9 8 M 46 46 5 2 1 46');
});

test('ends of three make a dozen in fours', async () => {
  const lines = await readSheetLines(buildFinishedSession('portsmouth', '7'));
  expect(lines).toContain('7 7 7 21 7 7 7 21 7 7 7 21 7 7 7 21 84 12 0 0 420');
});

test('sighters are left out', async () => {
  const session = enterArrows(
    setSighter(buildRoundSession('portsmouth'), true),
    ['1', '1', '1', '9', '9', '9'],
  );
  expect(await readSheetLines(session)).toContain('9 9 9 27 27 3 0 0 27');
});

test('a short card says that it is not complete', async () => {
  const [caption] = await readSheetLines(
    buildFinishedSession('portsmouth', ['9']),
  );
  expect(caption).toContain('Not completed');
});

test('the longest session is scaled to one page', async () => {
  const session = enterArrows(
    buildPracticeSession([buildStage({ arrowsPerEnd: 3, plannedEnds: 300 })]),
    repeatLabel('9', 900),
  );
  const { viewBox, texts } = await createPage(session);
  const [, , width, height] = viewBox.split(' ').map(Number);
  expect(texts.at(-1)!.y).toBeLessThan(height!);
  expect(height! / width!).toBeLessThan(297 / 210);
});

test("markup in an archer's name stays text", async () => {
  const page = await createPage(
    buildFinishedSession('portsmouth', ['9']),
    '<img src=x> & 김',
  );
  expect(renderPageHtml(page, 'en')).toContain(
    '>&lt;img src=x&gt; &amp; 김</text>',
  );
});
