import { mapInSteps, type Day, type Steps } from '@monthcast/domain';
import { compact, once } from 'es-toolkit';
import {
  startsTicked,
  withoutMonths,
  type FoundSeries,
  type Read,
  type TableReading,
} from '../../tables';
import type { ImportMemory, Link } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';
import { lacksFirstDays } from './currentMonth';
import { withKnownParts } from './knownParts';
import { caveatOf, keyOf, linkFinder } from './links';
import { matchSeries, type Match } from './matching';
import type { MonthAction } from './months';
import { renamedFinder } from './renamed';
import { absentOffer } from './zeros';

/** A series that a file has for the device, with where it would go. */
export interface Offer extends FoundSeries {
  /** The same after a change of mapping that keeps the series. */
  id: string;
  match: Match | null;
  link: Link | undefined;
  /** A known item with no row in a list, and so no sales. */
  isAbsent: boolean;
  /** It is ticked unless there is a doubt about where it goes. */
  isWanted: boolean;
}

interface Sources {
  reading: Read;
  /** The series that can be edited. */
  docs: readonly SeriesDoc[];
  known: readonly ImportMemory[];
  today: Day;
}

export interface Offers extends Omit<Sources, 'known'> {
  /** The reading's, with the parts of months that the device shows up. */
  tables: TableReading[];
  offers: Offer[];
  /** Series that came with these last time, and that the file no longer has. */
  missing: SeriesDoc[];
  /** What becomes of the current month until the user chooses. */
  currentAction: MonthAction;
  /** For each table, the memory that it was recognised by. */
  memories: (ImportMemory | undefined)[];
}

/** As last time, unless its sign or units have changed or its column was let go. */
const isWanted = (
  found: FoundSeries,
  link: Link | undefined,
  { known }: TableReading,
): boolean => {
  const wasLetGo =
    found.kind === 'offered' &&
    known?.mapping.columns.some(
      ({ id, taken }) => id === found.columnId && taken,
    );
  // A report's profit needs each of its lines, and says what their signs mean.
  const isNeeded =
    found.profitName !== null &&
    (found.warning?.code === 'allNegative' ||
      found.warning?.code === 'negativeMonth');
  if (!link || wasLetGo) {
    return startsTicked(found) || isNeeded;
  }
  return (
    link.ticked &&
    (isNeeded || link.caveat === caveatOf(found) || !found.values.some(Boolean))
  );
};

/** Whether files, sheets or titles tell its series apart, so that one may be missing. */
const isKeyedBySource = ({ mapping, outline }: TableReading): boolean =>
  mapping.columns.some(
    ({ role }, at) => role === 'key' && outline.columns[at].isContext,
  );

/** Works out where each series of a reading would go. */
export function* offersOf({
  reading,
  docs,
  known,
  today,
}: Sources): Steps<Offers> {
  const { series } = reading;
  const docsById = new Map(docs.map(doc => [doc.series.id, doc]));
  const memories = reading.tables.map(table =>
    known.find(({ mapping }) => mapping === table.known?.mapping),
  );
  const finders = memories.map(memory =>
    linkFinder(memory?.links ?? [], docsById),
  );
  const identities = yield* mapInSteps(series, found =>
    finders[found.tableAt].identityOf(found),
  );
  const links = series.map(({ tableAt }, at) =>
    finders[tableAt].leadsOf(identities[at]),
  );
  const renamed = once(() => renamedFinder(docs));

  // A part of a month says nothing about whether two series agree.
  function* matchWholeMonths(
    of: readonly TableReading[],
  ): Steps<(Match | null)[]> {
    const open = of.map(({ partMonths, gaps }) => [
      ...partMonths.map(({ month }) => month),
      ...gaps,
    ]);
    const incoming = yield* mapInSteps(
      [...series.entries()],
      ([at, found]) => ({
        ...found,
        ...(open[found.tableAt].length > 0 &&
          (withoutMonths(found, open[found.tableAt]) ?? { values: [] })),
        at,
      }),
    );
    return yield* matchSeries(incoming, docs, (one, byName) => {
      const leads = [...links[one.at], ...byName];
      return leads.length > 0 || !startsTicked(one) ? leads : renamed()(one);
    });
  }
  const first = yield* matchWholeMonths(reading.tables);
  const tables = reading.tables.map((table, tableAt) => {
    const pairs = series.flatMap((found, at) => {
      const doc = first[at]?.doc;
      return doc && found.tableAt === tableAt ? { found, doc } : [];
    });
    return withKnownParts(table, pairs, memories[tableAt]);
  });
  const matches = tables.every((table, at) => table === reading.tables[at])
    ? first
    : yield* matchWholeMonths(tables);

  const uses = new Map<string, number>();
  const offers = series.map((found, at): Offer => {
    const identity = identities[at];
    const match = matches[at];
    const link = finders[found.tableAt].linkOf(identity, match?.doc);
    const key = keyOf(identity);
    const use = uses.set(key, (uses.get(key) ?? 0) + 1).get(key);
    return {
      ...found,
      id: `${key} ${use}`,
      identity,
      match,
      link,
      isAbsent: false,
      isWanted: isWanted(found, link, tables[found.tableAt]),
    };
  });

  const matched = new Set(matches.map(match => match?.doc));
  const missing: SeriesDoc[] = [];
  for (const [tableAt, { live }] of finders.entries()) {
    const own = offers.filter(offer => offer.tableAt === tableAt);
    const sources = new Set(own.map(({ link }) => link?.source));
    const origins = new Set(own.map(({ identity }) => identity.origin));
    for (const linked of live) {
      if (sources.has(linked.link.source) && !matched.has(linked.doc)) {
        const isSilent =
          isKeyedBySource(tables[tableAt]) && !origins.has(linked.link.origin);
        const offer = isSilent
          ? null
          : absentOffer(linked, tables[tableAt], tableAt);
        matched.add(linked.doc);
        yield offer ? offers.push(offer) : missing.push(linked.doc);
      }
    }
  }
  const targets = compact([...matched]);
  const currentAction = tables.some((table, at) =>
    lacksFirstDays(table, today.month, targets, memories[at]),
  )
    ? 'skip'
    : 'soFar';
  return {
    reading,
    docs,
    today,
    tables,
    offers,
    missing,
    currentAction,
    memories,
  };
}
