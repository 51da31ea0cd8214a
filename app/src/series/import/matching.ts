import { mapInSteps, monthsBetween, type Steps } from '@monthcast/domain';
import { group } from 'd3-array';
import { sortBy, uniqBy } from 'es-toolkit';
import { lastActualOf } from '../../records/column';
import type { MonthlyValues } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';

export interface Incoming extends MonthlyValues {
  name: string;
  unit: string;
}

/** A stored series that an incoming one may be, and why. */
export interface Lead {
  doc: SeriesDoc;
  /** It had this key last time. */
  sameKey?: boolean;
  sameLabels?: boolean;
  sameOrigin?: boolean;
}

export interface Match extends Lead {
  /** Months that both hold, other than those that are 0 in both. */
  sameCount: number;
  differingCount: number;
  unitsClash: boolean;
  /** Another series fits about as well. */
  hasRival: boolean;
}

const CURRENCY_SIGNS: Record<string, RegExp> = {
  $: /^(usd|cad|aud|nzd|sgd|hkd|mxn|dollars?)$/,
  '€': /^euro?s?$/,
  '£': /^(gbp|pounds?)$/,
  '¥': /^(jpy|cny)$/,
  '₹': /^inr$/,
};

/** No unit at all agrees with any. */
const unitsAgree = (...units: [string, string]): boolean => {
  const [one, other] = units.map(unit => unit.toLowerCase());
  return (
    one === other ||
    one === '' ||
    other === '' ||
    Object.entries(CURRENCY_SIGNS).some(
      ([sign, names]) =>
        (one === sign && names.test(other)) ||
        (other === sign && names.test(one)),
    )
  );
};

/** A name matches in any letter case, unless another has it as spelled. */
const namesakesOf = (docs: readonly SeriesDoc[], names: readonly string[]) => {
  const spelled = new Set(names);
  const spellings = new Map(names.map(name => [name.toLowerCase(), name]));
  return group(docs, ({ series: { name, unit } }) =>
    spelled.has(name)
      ? name
      : (spellings.get(name.toLowerCase()) ??
        spellings.get(`${name} (${unit})`.toLowerCase())),
  );
};

/** A stored value may have been rounded. */
const ROUNDING = 0.005;

const fitOf = ({ start, values, unit }: Incoming, lead: Lead) => {
  const { observations, series } = lead.doc;
  const offset = monthsBetween(observations.start, start);
  let [sameCount, differingCount] = [0, 0];
  values.forEach((value, at) => {
    const stored = observations.values[at + offset] ?? null;
    if (value !== null && stored !== null && value + stored > 0) {
      const isSame = Math.abs(value - stored) <= stored * ROUNDING;
      sameCount += Number(isSame);
      differingCount += Number(!isSame);
    }
  });
  const [last, lastStored] = [values.at(-1), lastActualOf(observations)?.value];
  return {
    ...lead,
    sameCount,
    differingCount,
    unitsClash: !unitsAgree(unit, series.unit),
    isOtherUnit: unit !== series.unit,
    distance: Math.abs(Math.log(((last ?? 0) + 1) / ((lastStored ?? 0) + 1))),
  };
};

type Fit = ReturnType<typeof fitOf>;

/** A series half as far again from the last value is no rival. */
const CLEAR_DISTANCE = Math.log(1.5);

/** Whether nothing but a slightly nearer last value speaks for `fit` over `other`. */
const rivals = (fit: Fit, other: Fit): boolean =>
  other !== fit &&
  other.differingCount + fit.sameCount === 0 &&
  (['unitsClash', 'sameKey', 'sameLabels', 'sameOrigin'] as const).every(
    sign => !other[sign] === !fit[sign],
  ) &&
  (other.distance - fit.distance < CLEAR_DISTANCE ||
    (fit.sameKey === true && !fit.sameLabels));

const NEAREST = 4;

/**
 * Of hundreds of namesakes, the nth is compared only with those around the nth.
 * Gives the function that takes the next such few from a list.
 */
export const inTurnFrom = () => {
  const turns = new Map<readonly unknown[], number>();
  return <Item>(items: readonly Item[] = []): Item[] => {
    const turn = turns.get(items) ?? 0;
    turns.set(items, turn + 1);
    return items.length > 2 * NEAREST
      ? items.slice(Math.max(0, turn - NEAREST), turn + NEAREST + 1)
      : [...items];
  };
};

/**
 * Pairs incoming series with stored ones, each at most once. Months that agree
 * count first, then the key, labels and origin, then the nearest last value.
 * `leadsOf` is given the namesakes, and adds to them.
 */
export function* matchSeries<One extends Incoming>(
  incoming: readonly One[],
  docs: readonly SeriesDoc[],
  leadsOf: (one: One, byName: Lead[]) => Lead[] = (_, byName) => byName,
): Steps<(Match | null)[]> {
  const namesakes = namesakesOf(
    docs,
    incoming.map(({ name }) => name),
  );
  const next = inTurnFrom();
  const fits = yield* mapInSteps([...incoming.entries()], ([at, one]) => {
    const leads = leadsOf(
      one,
      next(namesakes.get(one.name)).map(doc => ({ doc })),
    );
    return uniqBy(leads, ({ doc }) => doc).map(lead => ({
      ...fitOf(one, lead),
      at,
    }));
  });
  const ranked = sortBy(fits.flat(), [
    'unitsClash',
    fit => fit.sameCount <= fit.differingCount,
    fit => !fit.sameKey,
    fit => !fit.sameLabels,
    fit => !fit.sameOrigin,
    fit => fit.differingCount / (fit.differingCount + fit.sameCount + 1),
    'isOtherUnit',
    'distance',
  ]);
  const byDoc = group(ranked, ({ doc }) => doc.series.id);
  const matches: (Match | null)[] = incoming.map(() => null);
  for (const fit of ranked) {
    const claims = byDoc.get(fit.doc.series.id);
    if (claims && !matches[fit.at]) {
      const hasRival = [...fits[fit.at], ...claims].some(other =>
        rivals(fit, other),
      );
      matches[fit.at] = { ...fit, hasRival };
      byDoc.delete(fit.doc.series.id);
    }
  }
  return matches;
}
