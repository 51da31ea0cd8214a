import type { Steps, YearlyPattern } from '@monthcast/domain';
import type { SeriesDoc } from '../types/seriesDoc';
import { effectSteps, type ForecastEffect } from './effect';
import { setPattern } from './pattern';

export interface PatternTrial {
  doc: SeriesDoc;
  pattern: YearlyPattern;
}

export type PatternEffect = PatternTrial & ForecastEffect;

/** Null for a series with too few months for a forecast. */
export function* patternEffectSteps({
  doc,
  pattern,
}: PatternTrial): Steps<PatternEffect | null> {
  const effect = yield* effectSteps(doc, setPattern(pattern)(doc, 0));
  return effect && { ...effect, doc, pattern };
}
