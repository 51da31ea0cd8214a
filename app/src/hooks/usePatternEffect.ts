import type { YearlyPattern } from '@monthcast/domain';
import { useMemo } from 'react';
import { patternEffectSteps } from '../series/patternEffect';
import type { SeriesDoc } from '../types/seriesDoc';
import { useSteps } from './useSteps';

/** What the pattern would do to the forecast. Undefined while on its way. */
export const usePatternEffect = (doc: SeriesDoc, pattern: YearlyPattern) =>
  useSteps(
    patternEffectSteps,
    useMemo(() => ({ doc, pattern }), [doc, pattern]),
  );
