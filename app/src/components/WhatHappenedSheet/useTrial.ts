import type { Month } from '@monthcast/domain';
import { attempt } from 'es-toolkit';
import { useMemo } from 'react';
import { useSteps } from '../../hooks/useSteps';
import { effectSteps } from '../../series/effect';
import { inputKeyOf } from '../../series/forecastInput';
import { answerWith, type Answer } from '../../series/review/answers';
import { runExpectedSteps, type Run } from '../../series/review/oddRun';
import { monthsOfStretch } from '../../series/stretch';
import type { SeriesDoc } from '../../types/seriesDoc';

interface Trial {
  doc: SeriesDoc;
  months: Month[];
  answer: Answer | undefined;
}

function* trialSteps({ doc, months, answer }: Trial) {
  const [, answered] = attempt(
    () => answer && answerWith(answer, months)(doc, 0),
  );
  const tried = answered ?? doc;
  return {
    months,
    unchanged: inputKeyOf(tried) === inputKeyOf(doc),
    expected: yield* runExpectedSteps(doc, months),
    effect: yield* effectSteps(doc, tried),
  };
}

/** What was expected of the months, and what the answer would do. One that is refused does nothing. */
export const useTrial = (
  doc: SeriesDoc,
  { from, to }: Run,
  answer: Answer | undefined,
) =>
  useSteps(
    trialSteps,
    useMemo(
      () => ({ doc, months: monthsOfStretch({ from, to }), answer }),
      [answer, doc, from, to],
    ),
  );
