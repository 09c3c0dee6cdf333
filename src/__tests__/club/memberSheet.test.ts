import { parseMemberSheet, readMemberSheet } from '../../transfer/memberSheet';

const ROLE_LABELS = {
  admin: 'Admin',
  coach: 'Entraîneur',
  athlete: 'Athlète',
  referee: 'Arbitre',
};
const HEADER = 'Name,E-mail,Team,Role';
const ROWS = ['Lucía Ferrer,lucia@example.org,Seniors,Coach', 'Zoë Müller,,,'];
const CLEAN_FILE = [HEADER, ...ROWS].join('\n');

function parseFile(text: string) {
  return parseMemberSheet(readMemberSheet(text)!, ROLE_LABELS);
}

function parseMembers(text: string) {
  return parseFile(text).lines.map(line => line.member);
}

test.each([
  ['commas', CLEAN_FILE],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs and CRLF', CLEAN_FILE.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  [
    'a title above the header',
    `Ashdown Bowmen, members\nTeam,Seniors,,\n\n${CLEAN_FILE}`,
  ],
  ['empty rows', `${HEADER}\n\n${ROWS.join('\n,,,\n')}\n , ,,\n`],
  ['a repeated header', `${HEADER}\n${ROWS.join(`\n${HEADER}\n`)}`],
  ['a ruled line', `${CLEAN_FILE}\n-----,-----`],
  ['full-width letters', CLEAN_FILE.replace('Seniors', 'Ｓｅｎｉｏｒｓ')],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['accented headings', CLEAN_FILE.replace(HEADER, 'Nom,Courriel,Équipe,Rôle')],
  [
    'other letter case',
    CLEAN_FILE.replace(/^.*|lucia@example|Coach/g, text => text.toUpperCase()),
  ],
  ["a role in the user's language", CLEAN_FILE.replace('Coach', 'entraineur')],
  [
    'padded cells',
    CLEAN_FILE.replaceAll(' ', '\u00A0 ').replaceAll(',', ' , '),
  ],
])('a file with %s gives the same members', (_description, text) => {
  const blankDetails = { phone: '', membershipNumber: '' };

  expect(parseMembers(text)).toEqual([
    {
      ...blankDetails,
      name: 'Lucía Ferrer',
      email: 'lucia@example.org',
      teamName: 'Seniors',
      role: 'coach',
    },
    {
      ...blankDetails,
      name: 'Zoë Müller',
      email: '',
      teamName: null,
      role: 'athlete',
    },
  ]);
});

test.each([
  'Surname,First name\nFerrer,Lucía',
  'Name;Vorname\nFerrer;Lucía',
  'Nombre;Apellidos\nLucía;Ferrer',
  'First name,Last name,Full name\nL,F,Lucía Ferrer',
  'Name\nLucía Ferrer',
])('%j gives the whole name', text => {
  expect(parseMembers(text)).toMatchObject([{ name: 'Lucía Ferrer' }]);
});

test('unknown headings are left for the user to match', () => {
  const sheet = readMemberSheet('Our club\nWho;Contact\nAnn;ann@example.org');

  expect(sheet).toMatchObject({
    headerRow: { cells: ['Who', 'Contact'] },
    columns: { name: null, email: null },
  });
});

test.each(['', '\n,,\n', 'Ann,ann@example.org\nBen,ben@example.org'])(
  '%j has no header',
  text => {
    expect(readMemberSheet(text)).toBeNull();
  },
);

test('each invalid row is reported with its line, and valid rows are kept', () => {
  const { lines, errors } = parseFile(
    [
      'Title',
      HEADER,
      ',a@example.org,,',
      'Ann,ann at example,,',
      '',
      'Ben,,,Wizard',
      `${'x'.repeat(81)},,,`,
      'Cara,,,',
    ].join('\n'),
  );

  expect(
    errors.map(({ lineNumber, field, problem }) => [
      lineNumber,
      field,
      problem,
    ]),
  ).toEqual([
    [3, 'name', 'missing'],
    [4, 'email', 'invalid'],
    [6, 'role', 'invalid'],
    [7, 'name', 'tooLong'],
  ]);
  expect(lines).toMatchObject([{ lineNumber: 8, member: { name: 'Cara' } }]);
});

test('a treasurer is imported as an athlete', () => {
  const { lines } = parseFile(`${HEADER}\nAnn,,,Treasurer`);

  expect(lines).toMatchObject([{ member: { name: 'Ann', role: 'athlete' } }]);
});
