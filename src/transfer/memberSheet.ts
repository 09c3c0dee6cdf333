import {
  importedMemberSchema,
  type ImportedMember,
} from '../contract/clubMembers';
import { CLUB_ROLES, type ClubRole } from '../contract/clubs';
import { readCsvTable, type CsvRow, type CsvTable } from './csvReader';
import { normalizeName } from './nameMatching';
import {
  matchMemberColumns,
  type MemberColumns,
  type MemberField,
} from './memberColumns';

export interface MemberSheet {
  headerRow: CsvRow;
  rows: CsvRow[];
  columns: MemberColumns;
}

export interface MemberLine {
  lineNumber: number;
  member: ImportedMember;
}

export interface MemberLineError {
  lineNumber: number;
  field: keyof ImportedMember;
  problem: 'missing' | 'tooLong' | 'invalid';
  value: string;
}

/** Club lists put these in their role column. They grant nothing in the app. */
// prettier-ignore
const CLUB_TITLES = [
  'chair', 'chairman', 'chairwoman', 'chairperson', 'vicechair', 'president', 'vicepresident',
  'secretary', 'treasurer', 'captain', 'committee', 'junior', 'senior', 'beginner',
];

const ROLE_SYNONYMS: Record<ClubRole, string[]> = {
  admin: ['admin', 'administrator'],
  coach: ['coach', 'trainer', 'instructor'],
  athlete: ['', 'athlete', 'archer', 'member', ...CLUB_TITLES],
  referee: ['referee', 'judge'],
};

function countKnownHeadings(cells: string[]): number {
  return Object.values(matchMemberColumns(cells)).filter(
    index => index !== null,
  ).length;
}

function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell !== '').length;
}

/** Reads from the first of the opening lines with the highest score; null if all score 0. */
function readFromBestHeader(
  text: string,
  scoreHeader: (cells: string[]) => number,
): CsvTable<string[]> | null {
  let bestScore = 1;
  readCsvTable(text, cells => {
    bestScore = Math.max(bestScore, scoreHeader(cells));
    return null;
  });
  return readCsvTable(text, cells =>
    scoreHeader(cells) === bestScore ? cells : null,
  );
}

/**
 * The header is the line with the most known headings or, without any, the fullest line.
 * Returns null without a header or rows. Throws FileFormatError for an unreadable file.
 */
export function readMemberSheet(text: string): MemberSheet | null {
  const table =
    readFromBestHeader(text, countKnownHeadings) ??
    readFromBestHeader(text, countFilledCells);
  // A line with an e-mail address is a member's, so the file has no header.
  if (!table || table.header.some(cell => /.@./.test(cell))) {
    return null;
  }
  // A ruled line such as "-----" normalizes to the empty string.
  const ignoredLines = ['', normalizeName(table.header.join())];
  const rows = [...table.rows].filter(
    ({ cells }) => !ignoredLines.includes(normalizeName(cells.join())),
  );
  const columns = matchMemberColumns(table.header);
  return rows.length > 0 ? { headerRow: table.headerRow, rows, columns } : null;
}

function findRole(
  text: string,
  roleLabels: Record<ClubRole, string>,
): ClubRole | undefined {
  const name = normalizeName(text);
  return CLUB_ROLES.find(
    role =>
      ROLE_SYNONYMS[role].includes(name) ||
      normalizeName(roleLabels[role]) === name,
  );
}

function parseLine(
  { lineNumber, cells }: CsvRow,
  columns: MemberColumns,
  roleLabels: Record<ClubRole, string>,
): MemberLine | MemberLineError {
  function readCell(field: MemberField): string {
    const index = columns[field];
    const cell = index === null ? '' : (cells[index] ?? '');
    return cell
      .normalize('NFKC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
  }

  const input = {
    name: `${readCell('name')} ${readCell('lastName')}`.trim(),
    email: readCell('email').toLowerCase(),
    phone: readCell('phone'),
    membershipNumber: readCell('membershipNumber'),
    teamName: readCell('teamName') || null,
    role: findRole(readCell('role'), roleLabels) ?? readCell('role'),
  };
  const result = importedMemberSchema.safeParse(input);
  if (result.success) {
    return { lineNumber, member: result.data };
  }
  const [issue] = result.error.issues;
  const field = issue?.path[0] as keyof ImportedMember;
  const value = input[field] ?? '';
  if (value === '') {
    return { lineNumber, field, value, problem: 'missing' };
  }
  const problem = issue?.code === 'too_big' ? 'tooLong' : 'invalid';
  return { lineNumber, field, value, problem };
}

/** `roleLabels` are the names of the roles in the user's language. */
export function parseMemberSheet(
  { rows, columns }: MemberSheet,
  roleLabels: Record<ClubRole, string>,
): { lines: MemberLine[]; errors: MemberLineError[] } {
  const results = rows.map(row => parseLine(row, columns, roleLabels));
  return {
    lines: results.filter(result => 'member' in result),
    errors: results.filter(result => 'problem' in result),
  };
}
