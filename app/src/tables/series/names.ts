import { LIMITS } from '@monthcast/domain';
import { asName } from '../cells/titles';
import { groupBy, upTo } from '../lists';
import { joinParts, shorten } from '../wording';
import type { Line } from './line';

/** The item of the rows whose key is empty. */
export const BLANK_NAME = '(blank)';
const FALLBACK_NAME = 'Imported series';
const SEPARATOR_LENGTH = ' - '.length;

/** A line that its table does not name goes by its title, sheet or file. */
const named = (line: Line): Line => {
  if (line.item === BLANK_NAME && line.total === 'certain') {
    return { ...line, item: 'Total' };
  }
  const { sheet, title } = line.block;
  return line.item || line.measure
    ? line
    : { ...line, item: title || asName(sheet.name) || sheet.file };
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

const scopesOf = ({ block, group }: Line): string[] => [
  block.sheet.file,
  block.sheet.name,
  block.title,
  group,
];

/** The outermost scope that differs between lines of the same name. */
const qualifiersOf = (lines: readonly Line[]): Map<Line, string> => {
  const qualifiers = new Map<Line, string>();
  for (const group of groupBy(lines, line => `${line.item}\n${line.measure}`)) {
    const scopes = group.length > 1 ? group.map(scopesOf) : [[]];
    const depth = upTo(scopes[0].length).find(at =>
      scopes.some(own => own[at] !== scopes[0][at]),
    );
    if (depth !== undefined) {
      group.forEach((line, at) => qualifiers.set(line, scopes[at][depth]));
    }
  }
  return qualifiers;
};

/** A storable name for each line, and no two alike. */
export const uniqueNames = (written: readonly Line[]): string[] => {
  const lines = written.map(named);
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
