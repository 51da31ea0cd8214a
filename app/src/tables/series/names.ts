import { LIMITS } from '@monthcast/domain';
import { tidy } from '../cells/cell';
import { findYear } from '../cells/year';
import { groupBy, upTo } from '../lists';
import { joinParts, shorten } from '../wording';
import { withoutPeriods } from './join';
import type { Line } from './line';

const FALLBACK_NAME = 'Imported series';
const SEPARATOR_LENGTH = ' - '.length;

/** A title or a sheet's name as the name of a series; empty if it is none. */
export const asName = (title: string): string => {
  const name = findYear(title)?.rest ?? title;
  const isDated = /\d[-/.:]\d|\d{4}/.test(name);
  return !isDated && withoutPeriods(name) ? tidy(name) : '';
};

const UNNAMED_SHEET =
  /^(sheet|tabelle|feuille?|hoja|foglio|blad|ark\w*) ?\d+$/i;

/** A line that its table does not name goes by its title, sheet or file. */
const named = (line: Line, sourceName: string): Line => {
  if (line.item || line.measure) {
    return line;
  }
  const [sheet = '', title] = line.scopes;
  const ofSheet = UNNAMED_SHEET.test(sheet) ? '' : asName(sheet);
  const ofTable = title || ofSheet || sourceName;
  return { ...line, item: line.total === 'certain' ? 'Total' : ofTable };
};

/** Shortens the item first, since the measure tells its series apart. */
const nameOf = (item: string, measure: string, length: number): string => {
  if (!item || !measure) {
    return shorten(item || measure, length);
  }
  const room = length - SEPARATOR_LENGTH;
  const tail = shorten(
    measure,
    Math.max(room - item.length, Math.floor(room / 2)),
  );
  return joinParts([shorten(item, room - tail.length), tail]);
};

/** The outermost scope that differs between lines of the same name. */
const qualifiersOf = (lines: readonly Line[]): Map<Line, string> => {
  const qualifiers = new Map<Line, string>();
  for (const group of groupBy(lines, line => `${line.item}\n${line.measure}`)) {
    const [{ scopes }] = group;
    const depth = upTo(scopes.length).find(at =>
      group.some(line => line.scopes[at] !== scopes[at]),
    );
    if (depth !== undefined) {
      group.forEach(line => qualifiers.set(line, line.scopes[depth] ?? ''));
    }
  }
  return qualifiers;
};

/** A storable name for each line, and no two alike. */
export const uniqueNames = (
  written: readonly Line[],
  sourceName: string,
): string[] => {
  const lines = written.map(line => named(line, sourceName));
  const qualifiers = qualifiersOf(lines);
  const spell = (line: Line, suffix = '') =>
    (nameOf(
      joinParts([qualifiers.get(line) ?? '', line.item]),
      line.measure,
      LIMITS.nameLength - suffix.length,
    ) || FALLBACK_NAME) + suffix;

  const wanted = lines.map(line => spell(line));
  const taken = new Set(wanted);
  const uses = new Map<string, number>();
  return wanted.map((name, at) => {
    let use = uses.get(name) ?? 0;
    let unique = name;
    while (uses.has(name) && taken.has(unique)) {
      unique = spell(lines[at], ` (${++use})`);
    }
    uses.set(name, Math.max(1, use));
    taken.add(unique);
    return unique;
  });
};
