import type { DeclaredScore, Point, Stage } from '../../archery/session';
import type { RowProblem } from '../rowProblem';
import type { DateReading } from './dates';

export interface FileArrow {
  /** What an X is worth depends on the face and its scoring style. */
  points: number | 'X';
  /** In MyTargets' coordinates: y grows down, and 1 is the outermost zone drawn. */
  position: Point | null;
}

export interface FileStage extends Pick<Stage, 'distance' | 'unit'> {
  /** For example "WA Full (40cm)". */
  targetName: string;
  ends: FileArrow[][];
}

/** Names are as the file writes them, and empty where it has none. */
interface EntryDetails {
  lineNumber: number;
  date: DateReading;
  roundName: string;
  bowName: string;
  archerName: string;
  notes: string;
}

export type TotalEntry = EntryDetails & { score: DeclaredScore };
export type ArrowsEntry = EntryDetails & { stages: FileStage[] };

/** One session as a file states it, before the archer's choices are applied. */
export type FileEntry = TotalEntry | ArrowsEntry;

export interface ScoreFile {
  entries: FileEntry[];
  problems: RowProblem[];
}
