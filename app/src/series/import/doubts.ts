import { difference } from 'es-toolkit';
import { idsOf, type TableReading } from '../../tables';
import type { Offer } from './offers';

export type Doubt = 'units' | 'months' | 'rival';

/** With no items, and no headings or partly other ones, it may be about anything. */
const isVaguelyKnown = ({
  table: { layout },
  mapping,
  known,
}: TableReading): boolean =>
  idsOf(mapping, 'key').length === 0 &&
  (mapping.headerRow === 0 ||
    (mapping.grain !== 'month' &&
      known !== null &&
      difference(layout, known.layout).length > 0 &&
      difference(known.layout, layout).length > 0));

/** In a file that agrees on the whole, fewer months than this are corrections. */
const FEWEST_DISAGREEING = 3;

export const doubtOf = (
  { match }: Offer,
  table: TableReading,
  fileAgrees: boolean,
): Doubt | null => {
  if (match?.unitsClash) {
    return 'units';
  }
  if (
    match &&
    match.differingCount > match.sameCount &&
    (!fileAgrees || match.differingCount >= FEWEST_DISAGREEING)
  ) {
    return 'months';
  }
  const isStranger =
    match?.sameKey &&
    !match.sameOrigin &&
    match.sameCount === 0 &&
    isVaguelyKnown(table);
  return match?.hasRival || isStranger ? 'rival' : null;
};
