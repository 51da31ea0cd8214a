import type { Month } from '@monthcast/domain';
import { mean } from 'es-toolkit';
import { valueAt } from '../../records/column';
import type { Answer } from '../../series/review/answers';
import type { Expected } from '../../series/review/expected';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonthName } from '../../utils/formatDate';
import { formatList } from '../../utils/formatNames';
import { formatBrief, formatRounded } from '../../utils/formatNumber';

const MOST_LISTED = 3;

const EXPECTED_WORDS: Record<Expected['source'], (figure: string) => string> = {
  plan: figure => `${figure} was planned`,
  forecast: figure => `${figure} was forecast`,
  replay: figure => `the months before point to about ${figure}`,
  fitted: figure => `other months point to about ${figure}`,
};

/** "31 and 22, where the months before point to about 190 a month." */
export const wordMonths = (
  doc: SeriesDoc,
  months: readonly Month[],
  expected: Expected | null,
): string => {
  const values = months.flatMap(
    month => valueAt(doc.observations, month) ?? [],
  );
  const listed =
    values.length > MOST_LISTED
      ? `${formatRounded(mean(values))} on average`
      : formatList(values.map(formatBrief)) || 'No value';
  return expected
    ? `${listed}, where ${EXPECTED_WORDS[expected.source](formatRounded(expected.final))}${months.length > 1 ? ' a month' : ''}.`
    : `${listed}.`;
};

const OUTCOMES: Record<Answer, string> = {
  closed: 'tagged as out of stock or closed',
  promotion: 'tagged as a promotion',
  oneOff: 'tagged as a one-off',
  yearly: 'will repeat every year',
  newNormal: 'set as the new normal',
  discontinued: 'discontinued',
  right: 'reviewed',
  asEntered: 'will be used as entered',
};

export const wordOutcome = (
  answer: Answer,
  name: string,
  span: string,
): string =>
  `${answer === 'discontinued' ? `“${name}”` : span} ${OUTCOMES[answer]}`;

export const wordRepeatHint = (month: Month): string =>
  `${formatMonthName(month)} is tagged in another year too. If it happens every year, say so, and the forecast will expect it.`;
