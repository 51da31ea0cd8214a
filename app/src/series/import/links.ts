import { group } from 'd3-array';
import { mapValues, memoize } from 'es-toolkit';
import type { FoundSeries, Identity } from '../../tables';
import { CAVEATS, type Link } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';
import { fingerprint } from '../../utils/fingerprint';
import { inTurnFrom, type Lead } from './matching';

export const caveatOf = ({
  warning,
}: Pick<FoundSeries, 'warning'>): Link['caveat'] =>
  CAVEATS.find(code => code === warning?.code) ?? null;

export const keyOf = ({ measure, key }: Identity): string =>
  `${measure} ${key}`;

/** Looks up what became of a layout's series last time. */
export const linkFinder = (
  links: readonly Link[],
  docs: ReadonlyMap<string, SeriesDoc>,
) => {
  const print = memoize(fingerprint);
  const next = inTurnFrom();
  const live = links.flatMap(link => {
    const doc = docs.get(link.seriesId ?? '');
    return doc ? { link, doc } : [];
  });
  const byKey = group(live, ({ link }) => keyOf(link));
  const byLabels = group(live, ({ link }) => keyOf(link) + link.labels);
  const bySeries = new Map(
    links.map(link => [keyOf(link) + link.seriesId, link]),
  );

  return {
    /** The links whose series can still be edited. */
    live,
    identityOf: (found: FoundSeries): Identity =>
      mapValues(found.identity, text => print(text)),

    /** The link to this series, or else one that says it was left unticked. */
    linkOf: (
      identity: Identity,
      doc: SeriesDoc | undefined,
    ): Link | undefined =>
      bySeries.get(keyOf(identity) + doc?.series.id) ??
      bySeries.get(keyOf(identity) + null),

    leadsOf: (identity: Identity): Lead[] =>
      [
        ...next(byLabels.get(keyOf(identity) + identity.labels)),
        ...next(byKey.get(keyOf(identity))),
      ].map(({ link, doc }) => ({
        doc,
        sameKey: true,
        sameLabels: link.labels === identity.labels,
        sameOrigin: link.origin === identity.origin,
      })),
  };
};
