import { weakMapMemoize } from '@reduxjs/toolkit';
import { Mark, type SeriesDoc } from '../types/seriesDoc';

const counterOf = (wanted: Mark) =>
  weakMapMemoize(
    (doc: SeriesDoc): number =>
      [doc.seriesMark]
        .concat(
          doc.observations.marks,
          doc.overrides.marks,
          doc.events.map(event => event.mark),
        )
        .filter(mark => mark === wanted).length,
  );

export const pendingCountOf = counterOf(Mark.pending);

export const refusedCountOf = counterOf(Mark.refused);
