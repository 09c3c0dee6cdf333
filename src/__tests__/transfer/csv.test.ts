import fc from 'fast-check';
import { readCsvTable } from '../../transfer/csvReader';
import { findColumnIndex } from '../../transfer/nameMatching';
import { createCsvFile, formatCsvRows } from '../../transfer/csvWriter';

function readRows(text: string) {
  const table = readCsvTable(text, cells => findColumnIndex(cells, ['name']));
  return table && [...table.rows];
}

function readCells(text: string) {
  return readRows(text)?.map(row => row.cells);
}

describe('readCsvTable', () => {
  test.each([
    ['commas', 'Name,Score\nAda,500\nBo,480\n'],
    ['semicolons', 'Name;Score\nAda;500\nBo;480\n'],
    ['tabs', 'Name\tScore\nAda\t500\nBo\t480\n'],
    ['pipes', 'Name|Score\nAda|500\nBo|480\n'],
    ['CRLF', '"Name","Score"\r\n"Ada","500"\r\n"Bo","480"\r\n'],
    ['CR', 'Name,Score\rAda,500\rBo,480\r'],
    ['mixed line breaks', 'Name,Score\r\nAda,500\nBo,480\r\n'],
    ['no final line break', 'Name,Score\nAda,500\nBo,480'],
    ['a byte-order mark', '\uFEFF"Name",Score\nAda,500\nBo,480\n'],
    ['a sep= line', 'sep=;\nName;Score\nAda;500\nBo;480\n'],
    ['a title', 'Scores, indoors, 2026\n\nName;Score\nAda;500\nBo;480\n'],
    ['blank rows', 'Name,Score\n\nAda,500\n,\n  \nBo,480\n,\n'],
    ['padded cells', ' NAME , Score\n Ada , 500\nBo ,480 \n'],
  ])('reads the same cells with %s', (_, text) => {
    expect(readCells(text)).toEqual([
      ['Ada', '500'],
      ['Bo', '480'],
    ]);
  });

  test('numbers rows by the line on which they start', () => {
    const rows = readRows('Title\nName,Note\nAda,"two\nlines"\n\nBo,one\n');
    expect(rows?.map(row => row.lineNumber)).toEqual([3, 6]);
  });

  test('reads rows that span chunk boundaries', () => {
    const expected = Array.from({ length: 5000 }, (_, index) => [
      `Archer ${index}`,
      index === 2500 ? 'x'.repeat(100_000) : 'one,\n"two"',
    ]);
    const rows = readRows(formatCsvRows([['Name', 'Note'], ...expected]));
    expect(rows?.map(row => row.cells)).toEqual(expected);
    expect(rows?.[4999]?.lineNumber).toBe(9999);
  });

  test('returns null without a header', () => {
    expect(readRows('Ada,500\nBo,480\n')).toBeNull();
  });

  test('reports the line of an unclosed quote', () => {
    expect(() => readRows('Name,Note\nAda,ok\nBo,"cut')).toThrow(
      expect.objectContaining({
        problem: 'unclosedQuote',
        values: { lineNumber: 3 },
      }),
    );
  });

  test('reports the line of text that was not UTF-8', () => {
    const text = Buffer.from('Name\nAda\nJürgen\n', 'latin1').toString('utf8');
    expect(() => readRows(text)).toThrow(
      expect.objectContaining({
        problem: 'notUtf8',
        values: { lineNumber: 3 },
      }),
    );
  });
});

describe('formatCsvRows', () => {
  test.each(['=1+1', '+1', '-1', '@sum', '=A1\nsecond line'])(
    'keeps %j as text',
    text => {
      expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
    },
  );

  test('writes a negative number as a number', () => {
    expect(formatCsvRows([[-0.5, null, 3]])).toBe('-0.5,,3\r\n');
  });

  test('no text shifts a column', () => {
    const text = fc.string({ unit: fc.constantFrom(...'a,;"\n\r\t=é ') });
    fc.assert(
      fc.property(text, note => {
        const csvText = formatCsvRows([
          ['Name', 'Note', 'Score'],
          ['Ada', note, 500],
        ]);
        expect(readCells(createCsvFile('scores.csv', csvText).content)).toEqual(
          [['Ada', expect.any(String), '500']],
        );
      }),
      { seed: 1 },
    );
  });
});
