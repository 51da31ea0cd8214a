import { LIMITS } from '@monthcast/domain';
import {
  isPromotion,
  MIN_ACTUALS,
  monthUpliftOf,
  upliftsOf,
  type Plan,
  type ReadyForecast,
} from '../../forecast';
import { valueAt } from '../../records/column';
import { liveEventsOf, type EventFields } from '../../series/edits';
import { firstFutureMonthOf } from '../../series/eventTiming';
import { actualCountOf } from '../../series/forecastInput';
import { wordLift, yearlyLiftIn } from '../../series/review/repeats';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonthName } from '../../utils/formatDate';
import { countOf, formatChange } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

export interface Effect {
  figure?: string;
  note?: string;
}

interface LatestForecast {
  ready: ReadyForecast | null;
  plan: Plan | null;
  tooFewMonths: boolean;
}

const NO_FORECAST = `There is no forecast under ${MIN_ACTUALS} months with a value.`;

const eventsOfMonth = (doc: SeriesDoc, { month }: EventFields) =>
  liveEventsOf(doc).filter(event => event.month === month);

const isEveryMonthTagged = (doc: SeriesDoc) => {
  const tagged = liveEventsOf(doc)
    .map(({ month }) => month)
    .filter(month => valueAt(doc.observations, month) !== null);
  return new Set(tagged).size === actualCountOf(doc);
};

const pastEffect = (
  event: EventFields,
  doc: SeriesDoc,
  { ready, tooFewMonths }: LatestForecast,
): Effect => {
  const actual = valueAt(doc.observations, event.month);
  if (actual === null) {
    return { note: 'This month has no value.' };
  }
  if (tooFewMonths) {
    return { note: NO_FORECAST };
  }
  const baseline = ready?.baselines.find(({ month }) => month === event.month);
  if (!baseline) {
    return isEveryMonthTagged(doc)
      ? { note: 'No lift to measure: every month has an event.' }
      : {};
  }
  const liftPct = (actual / baseline.corrected - 1) * 100;
  if (!Number.isFinite(liftPct)) {
    return { note: 'No lift to measure: this month would otherwise be 0.' };
  }
  const { length } = eventsOfMonth(doc, event);
  const yearly = yearlyLiftIn(ready, event.month);
  return {
    figure: formatChange(liftPct),
    note: joinSentences(
      length > 1 && `For this month’s ${countOf(length, 'event')} together.`,
      yearly &&
        `Every ${formatMonthName(event.month)} is forecast with ${wordLift(yearly)}.`,
    ),
  };
};

/** Why a month's uplift does not show in the forecast; null if it does. */
const whyUnseen = (
  { month }: EventFields,
  { plan, tooFewMonths }: LatestForecast,
) => {
  if (!plan) {
    return tooFewMonths ? NO_FORECAST : null;
  }
  const row = plan.rows.find(one => one.month === month);
  if (!row) {
    return `Beyond the horizon of ${countOf(plan.rows.length, 'month')}.`;
  }
  return row.generated === 0
    ? 'This month’s forecast is 0, so only an override can raise it.'
    : null;
};

const togetherText = (monthPct: number) =>
  `This month’s events come to ${formatChange(monthPct)}${monthPct === LIMITS.maxUpliftPct ? ', the most that a month takes' : ''}.`;

const futureEffect = (
  event: EventFields,
  doc: SeriesDoc,
  forecast: LatestForecast,
): Effect => {
  if (valueAt(doc.overrides, event.month) !== null) {
    return { note: 'Changes nothing while this month has an override.' };
  }
  const liftPct = forecast.ready?.liftPct ?? null;
  const events = eventsOfMonth(doc, event);
  const upliftPct = upliftsOf(events, liftPct)[
    events.findIndex(({ id }) => id === event.id)
  ];
  if (upliftPct === null) {
    return {
      note: joinSentences(
        isPromotion(event) &&
          liftPct !== null &&
          'This month already takes the average past lift.',
        'Changes nothing until you enter an uplift.',
      ),
    };
  }
  const yearly = yearlyLiftIn(forecast.ready, event.month);
  const monthPct = monthUpliftOf(events, liftPct) ?? upliftPct;
  return {
    figure: formatChange(upliftPct),
    note: joinSentences(
      event.upliftPct === null && 'Uses the average past lift.',
      monthPct !== upliftPct && togetherText(monthPct),
      yearly && `It comes on top of the yearly ${wordLift(yearly)}.`,
      whyUnseen(event, forecast),
    ),
  };
};

/** A past event's lift over its baseline, or a future one's uplift. */
export const effectOf = (
  event: EventFields,
  doc: SeriesDoc,
  forecast: LatestForecast,
): Effect =>
  event.month < firstFutureMonthOf(doc)
    ? pastEffect(event, doc, forecast)
    : futureEffect(event, doc, forecast);
