import { createSelector } from '@reduxjs/toolkit';
import { memoriesAbout } from '../../series/import/memories';
import type { KnownLayout } from '../../tables';
import type { RootState } from '../types';
import { selectEditableDocs } from './ownership';

/** Pasted cells without headings could be about anything, so they have no layout. */
export const selectMayRemember = createSelector(
  [(state: RootState) => state.import.isPasted],
  isPasted =>
    ({ mapping }: KnownLayout): boolean =>
      !isPasted || mapping.headerRow > 0,
);

/** The layouts that the chosen table may be recognised as. */
export const selectKnownLayouts = createSelector(
  [
    (state: RootState) => state.importMemories,
    selectEditableDocs,
    selectMayRemember,
  ],
  (memories, docs, mayRemember) =>
    memoriesAbout(memories, docs).filter(mayRemember),
);
