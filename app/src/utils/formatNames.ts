import { formatCount } from './formatNumber';

const MOST_NAMED = 3;

/** "March, June and September" */
export const formatList = (parts: readonly string[]): string =>
  [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');

/** “Tea”, “Cake”, “Soap” and 4 more */
export const formatNames = (
  names: readonly string[],
  most = MOST_NAMED,
): string => {
  const named = names.slice(0, most).map(name => `“${name}”`);
  const restCount = names.length - named.length;
  return formatList(
    restCount > 0 ? [...named, `${formatCount(restCount)} more`] : named,
  );
};
