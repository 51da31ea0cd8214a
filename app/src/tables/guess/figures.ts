import { readAmount } from '../cells/amount';
import {
  holdsTotalWord,
  isLevelHeading,
  isPriceHeading,
  isQuantityHeading,
  isRateHeading,
  isRevenueHeading,
  isSalesHeading,
  mayBePerUnit,
  mayHeadLevels,
} from '../cells/headings';
import { bestOf } from '../lists';
import { withColumns, type Mapping, type Method, type Role } from '../mapping';
import {
  accumulates,
  areFractions,
  creeps,
  growsWith,
  holdsLineTotals,
  isBalanceOf,
  isProduct,
} from './arithmetic';
import { isWhole, sizeOf, type Profile, type Survey } from './profiles';

/** Arithmetic is tried among this many columns. */
const MOST_COMPARED = 16;

const multiply = (
  quantity: Profile,
  price: Profile,
  amount: Profile,
): boolean =>
  quantity !== price &&
  quantity !== amount &&
  price !== amount &&
  isProduct(quantity.values, price.values, amount.values);

/** By its heading, or as the smaller, whole factor of another column. */
const findQuantity = (figures: readonly Profile[]): Profile | undefined => {
  const isFactor = (quantity: Profile) =>
    quantity.sample.every(isWhole) &&
    figures.some(price =>
      figures.some(amount => multiply(quantity, price, amount)),
    );
  return (
    bestOf(
      figures.filter(
        ({ heading }) => isQuantityHeading(heading) && !isLevelHeading(heading),
      ),
      ({ heading }) => [-heading.length],
    ) ?? bestOf(figures.filter(isFactor), profile => [-sizeOf(profile)])
  );
};

const unitOf = ({ sample: [cell = ''] }: Profile): string => {
  const amount = readAmount(cell);
  return typeof amount === 'string' ? '' : amount.unit;
};

const holdsRates = (profile: Profile, others: readonly Profile[]): boolean =>
  isRateHeading(profile.heading) ||
  unitOf(profile) === '%' ||
  (areFractions(profile.values) &&
    unitOf(profile) === '' &&
    !isSalesHeading(profile.heading) &&
    !others.every(({ values }) => areFractions(values)));

const holdsPrices = (
  { heading, values }: Profile,
  quantity: Profile | undefined,
): boolean =>
  (isPriceHeading(heading) ||
    (quantity !== undefined &&
      mayBePerUnit(heading) &&
      !holdsTotalWord(heading) &&
      !growsWith(values, quantity.values))) &&
  !(quantity && holdsLineTotals(values, quantity.values));

const holdsLevels = (
  { heading, values }: Profile,
  others: readonly Profile[],
): boolean =>
  isLevelHeading(heading) ||
  (mayHeadLevels(heading) && (creeps(values) || accumulates(values, 4, 1))) ||
  (holdsTotalWord(heading) && !isRevenueHeading(heading)
    ? accumulates(values, 10, 1)
    : accumulates(values, 25, 4)) ||
  isBalanceOf(
    values,
    others.map(other => other.values),
    isSalesHeading(heading) ? 6 : 2,
  );

/** Says what each column of figures is, and so how its rows become a month. */
export const guessFigures = (
  mapping: Mapping,
  { profiles }: Survey,
): Mapping => {
  const figures = profiles.filter(({ kind }) => kind === 'figures');
  const compared = figures.slice(0, MOST_COMPARED);
  const quantity = findQuantity(compared);
  const multiplies = (price: Profile, amount: Profile) =>
    quantity !== undefined && multiply(quantity, price, amount);

  const classify = (profile: Profile): [Role, Method] => {
    const others = compared.filter(other => other !== profile);
    if (profile === quantity) {
      return ['quantity', 'sum'];
    }
    if (others.some(price => multiplies(price, profile))) {
      return ['amount', 'sum'];
    }
    if (
      others.some(amount => multiplies(profile, amount)) ||
      holdsPrices(profile, quantity)
    ) {
      return ['price', quantity ? 'timesQuantity' : 'average'];
    }
    if (holdsRates(profile, others)) {
      return ['amount', 'average'];
    }
    return ['amount', holdsLevels(profile, others) ? 'last' : 'sum'];
  };
  const roles = new Map(figures.map(one => [one.id, classify(one)]));
  return withColumns(mapping, ({ id, ...column }) => {
    const [role, method] = roles.get(id) ?? [column.role, column.method];
    return { role, method };
  });
};
