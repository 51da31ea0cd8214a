const ENTRY = 'app/index.js';
const SHIPPED_FOLDER = /^(app|domain|node_modules)\//;
const SERVER_PACKAGE = /node_modules\/@monthcast\/server\//;
const OWN_TEST = /^(app|domain)\/.*\.test\.\w+$/;
const EXPO_PACKAGE = /node_modules\/(@expo|expo|expo-[^/]+)\//;

const faultOf = (source: string): string[] => {
  if (EXPO_PACKAGE.test(source)) {
    return [`${source} is part of Expo`];
  }
  const ships =
    SHIPPED_FOLDER.test(source) &&
    !SERVER_PACKAGE.test(source) &&
    !OWN_TEST.test(source);
  return ships ? [] : [`${source} must not ship in the app`];
};

/** `sources` are a source map's paths, from the repository's root. */
export const findBundleFaults = (sources: string[]): string[] => [
  // Otherwise an empty or misread map would pass.
  ...(sources.includes(ENTRY) ? [] : [`${ENTRY} is not in the source map`]),
  ...sources.flatMap(faultOf),
];
