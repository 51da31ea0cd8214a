import { z } from 'zod';
import { versionedFormat } from './format';

const seriesIds = z.array(z.string());

/** For each offer, the series for which it is not to be made again. */
const declinedOffersSchema = z.object({
  blend: seriesIds,
  pattern: seriesIds,
  ownSeason: seriesIds,
  moveHistory: seriesIds.default([]),
  repeat: seriesIds.default([]),
});
export type DeclinedOffers = z.infer<typeof declinedOffersSchema>;

export const declinedOffersFormat = versionedFormat(declinedOffersSchema);
