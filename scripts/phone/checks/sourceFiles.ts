import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path))
    .sort();
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** The distinct first groups of `pattern` in the files. No match means an outdated check. */
export function findMatches(paths: string[], pattern: RegExp): string[] {
  const matches = paths.flatMap(path =>
    [...readText(path).matchAll(pattern)].flatMap(match => match.slice(1, 2)),
  );
  if (matches.length === 0) {
    throw new Error(`${pattern} matches nothing in ${paths.join(', ')}`);
  }
  return [...new Set(matches)].sort();
}

export function listMissing(expected: string[], actual: string[]): string[] {
  return expected.filter(item => !actual.includes(item));
}
