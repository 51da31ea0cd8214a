import type { SeriesDoc } from '../types/seriesDoc';

/** May rename, tune, share and delete the series. */
export const isOwner = (doc: SeriesDoc): boolean => doc.link?.role !== 'editor';

/** May change values, events and overrides. */
export const canEdit = (doc: SeriesDoc): boolean => !doc.link?.readOnly;
