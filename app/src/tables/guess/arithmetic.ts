import { mean, median, quantile, sum } from 'd3-array';
import { countOf } from '../lists';

/** The values of a column's first rows. NaN is no figure. */
type Values = readonly number[];

const isNear = (one: number, other: number, slack: number): boolean =>
  Math.abs(Math.abs(one) - Math.abs(other)) <= slack;

/** Whether quantity × price = amount in most rows where neither factor is 1. */
export const isProduct = (
  quantities: Values,
  prices: Values,
  amounts: Values,
): boolean => {
  let [agreeing, others] = [0, 0];
  for (let at = 0; at < amounts.length && others <= agreeing + 3; at++) {
    const [quantity, price] = [Math.abs(quantities[at]), Math.abs(prices[at])];
    if (quantity && price && amounts[at] && quantity !== 1 && price !== 1) {
      // The price may have been rounded to a cent.
      const agrees = isNear(
        quantity * price,
        amounts[at],
        0.006 * (quantity + 1),
      );
      agreeing += Number(agrees);
      others += Number(!agrees);
    }
  }
  return agreeing > others + 1;
};

const pairsOf = (values: Values, quantities: Values): number[][] =>
  values
    .map((value, at) => [Math.abs(value), Math.abs(quantities[at])])
    .filter(pair => pair.every(Boolean));

/** Dividing a line's total by its quantity gives the same few prices again. */
export const holdsLineTotals = (
  values: Values,
  quantities: Values,
): boolean => {
  const pairs = pairsOf(values, quantities);
  const prices = pairs.map(([value, quantity]) =>
    (value / quantity).toFixed(2),
  );
  return (
    new Set(prices).size < new Set(pairs.map(([value]) => value)).size * 0.8
  );
};

/** Whether ten times the quantity brings over three times the value. */
export const growsWith = (values: Values, quantities: Values): boolean => {
  const logs = pairsOf(values, quantities).map(pair => pair.map(Math.log));
  const middle = mean(logs, ([, quantity]) => quantity) ?? 0;
  return (
    sum(
      logs,
      ([value, quantity]) => (quantity - middle) * (value - quantity / 2),
    ) > 1e-9
  );
};

export const areFractions = (values: Values): boolean =>
  !values.some(value => value < 0 || value > 1) &&
  countOf(values, value => value % 1) >= 2;

/** Whether each row moves the balance by one of its other figures. */
export const isBalanceOf = (
  balances: Values,
  others: readonly Values[],
  fewestRows: number,
): boolean =>
  [0, 1].some(offset => {
    const steps = balances.slice(1).map((value, at) => value - balances[at]);
    const explained = countOf(
      steps,
      (step, at) =>
        step && others.some(values => isNear(step, values[at + offset], 0.005)),
    );
    return explained >= fewestRows && explained > countOf(steps, Boolean) * 0.8;
  });

const stepsOf = (values: Values): number[] => {
  const filled = values.filter(value => !Number.isNaN(value));
  return filled.slice(1).map((value, at) => value - filled[at]);
};

/** A running total or a meter only ever moves one way. */
export const accumulates = (
  values: Values,
  fewestMoves: number,
  fewestSizes: number,
): boolean => {
  const moves = stepsOf(values).filter(Boolean);
  return (
    moves.length >= fewestMoves &&
    new Set(moves).size >= fewestSizes &&
    moves.every(move => move * moves[0] > 0)
  );
};

/** A level moves by a few percent a row, and stays where it has gone. */
export const creeps = (values: Values): boolean => {
  const steps = stepsOf(values).map(Math.abs);
  const [low = 0, high = 0] = [0.05, 0.95].map(share =>
    quantile(values, share),
  );
  return (
    sum(steps) < (high - low) * Math.sqrt(steps.length) &&
    (median(steps) ?? 0) < (median(values) ?? 0) * 0.03
  );
};
