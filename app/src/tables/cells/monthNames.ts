import names from './monthNames.generated.json';

export const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const indexMonths = (): Map<string, number> => {
  const index = new Map<string, number>();
  names.months.forEach((list, at) =>
    list.split('|').forEach(name => index.set(name, at + 1)),
  );
  return index;
};

let monthNumbers: Map<string, number> | undefined;

/** 1 to 12 for a folded month name, whole or abbreviated. */
export const monthNumberOfName = (name: string): number | undefined =>
  (monthNumbers ??= indexMonths()).get(name);
