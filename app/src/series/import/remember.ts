import { LIMITS } from '@monthcast/domain';
import { maxBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { knownLayoutOf } from '../../tables';
import type { ImportMemory, Link } from '../../types/importMemory';
import { caveatOf, keyOf } from './links';
import type { Offers } from './offers';
import { partActionOf, type Choices, type PlannedRow } from './plan';

/** An import as the user has left its preview. */
export interface Preview {
  offers: Offers;
  choices: Choices;
  rows: readonly PlannedRow[];
}

/** The links of this import, and then the older ones that it does not outdate. */
const linksAfter = (
  older: readonly Link[],
  rows: readonly PlannedRow[],
  choices: Choices,
  seriesIdOf: (row: PlannedRow) => string | undefined,
): Link[] => {
  // A file that shares no series with an earlier one is from another source.
  const source =
    rows.find(row => row.offer.link?.seriesId === seriesIdOf(row) && row.ticked)
      ?.offer.link?.source ??
    (maxBy([...older], link => link.source)?.source ?? 0) + 1;
  const links = rows
    .filter(
      ({ ticked, offer }) =>
        ticked || choices.rows.get(offer.id)?.ticked === false,
    )
    .map((row): Link => {
      const { identity, link, isAbsent } = row.offer;
      return {
        ...identity,
        seriesId: seriesIdOf(row) ?? link?.seriesId ?? null,
        ticked: row.ticked,
        caveat:
          isAbsent || !row.offer.values.some(Boolean)
            ? (link?.caveat ?? null)
            : caveatOf(row.offer),
        source,
      };
    });
  const outdated = new Set(links.flatMap(link => [link.seriesId, keyOf(link)]));
  return [
    ...links,
    ...older.filter(link => !outdated.has(link.seriesId ?? keyOf(link))),
  ].slice(0, LIMITS.series);
};

const MOST_PARTS = 24;

/** What an import teaches about each of its layouts. */
export const memoriesOf = (
  { offers, choices, rows }: Preview,
  seriesIdOf: (row: PlannedRow) => string | undefined,
  now: number,
): ImportMemory[] =>
  offers.tables.flatMap((reading, tableAt) => {
    const { table, mapping, source, partMonths, outline } = reading;
    const own = rows.filter(({ offer }) => offer.tableAt === tableAt);
    if (own.length === 0 && (source !== 'user' || mapping.used)) {
      return [];
    }
    const recalled = offers.memories[tableAt];
    // A mark that this file proved says nothing about a file from elsewhere.
    const decimalMark =
      (outline.doubtfulFigure ? mapping : recalled?.mapping)?.decimalMark ??
      null;
    const layout = knownLayoutOf(table, { ...mapping, decimalMark });
    // Another file that is read differently, into other series, is remembered apart.
    const isApart =
      source === 'user' &&
      layout.file !== recalled?.file &&
      !own.some(({ ticked, target, offer }) => ticked && target && offer.link);
    const before = isApart ? undefined : recalled;
    const parts = partMonths.map(part => ({
      ...part,
      imported: partActionOf(offers, choices, part.month) !== 'skip',
    }));
    return {
      ...layout,
      id: before?.id ?? uuid(),
      usedAt: Math.max(now, (recalled?.usedAt ?? 0) + 1),
      links: linksAfter(before?.links ?? [], own, choices, seriesIdOf),
      partMonths: [...parts, ...(before?.partMonths ?? [])].slice(
        0,
        MOST_PARTS,
      ),
    };
  });
