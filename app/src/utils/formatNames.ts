import { formatCount } from './formatNumber';

const MOST_NAMED = 3;

/** “Tea”, “Cake”, “Soap” and 4 more */
export const formatNames = (names: readonly string[]): string => {
  const parts = names.slice(0, MOST_NAMED).map(name => `“${name}”`);
  const last =
    names.length > MOST_NAMED
      ? `${formatCount(names.length - MOST_NAMED)} more`
      : parts.pop();
  return [parts.join(', '), last].filter(Boolean).join(' and ');
};
