const INK = '#252233';
const GRADIENT = ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'];
const GRADIENT_PAINT = 'url(#gradient)';

const stops = GRADIENT.map(
  (colour, index) =>
    `<stop offset="${(index / (GRADIENT.length - 1)).toFixed(2)}" stop-color="${colour}"/>`,
).join('');

/**
 * The icon is the square from 0 to 100. `bleed` adds a margin around it, which
 * Android's launchers crop.
 */
const svg = (content: string, bleed = 0): string => {
  const side = 100 + 2 * bleed;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-bleed} ${-bleed} ${side} ${side}">
<linearGradient id="gradient" gradientUnits="userSpaceOnUse" x1="19" y1="104" x2="81" y2="-4">${stops}</linearGradient>
${content}
</svg>
`;
};

/** Two seasons of actuals draw an M, and the dashed forecast climbs from it. */
const mark = (paint: string): string =>
  `<g fill="none" stroke="${paint}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round">
<path d="M18 71 28 47 38 63 49 38 60 59 63.5 53.4"/>
<path d="M63.5 53.4 81.5 24.6" stroke-dasharray="0 10.5 6 10.5 6 100"/>
</g>`;

const ground = (bleed: number, radius = 0): string =>
  `<rect x="${-bleed}" y="${-bleed}" width="100%" height="100%" rx="${radius}" fill="${GRADIENT_PAINT}"/>\n`;

/** An adaptive icon shows the middle 72 of its 108 dp. */
const ADAPTIVE_BLEED = 25;

export const artwork = {
  /** For a system that rounds the corners itself. */
  square: svg(ground(0) + mark(INK)),
  rounded: svg(ground(0, 22) + mark(INK)),
  /** iOS puts its own dark ground behind this one. */
  dark: svg(mark(GRADIENT_PAINT)),
  /** iOS tints by brightness. */
  tinted: svg(`<rect width="100" height="100"/>${mark('#FFFFFF')}`),
  adaptiveBackground: svg(ground(ADAPTIVE_BLEED), ADAPTIVE_BLEED),
  /** Android's themed icons use its outline and ignore its colour. */
  adaptiveForeground: svg(mark(INK), ADAPTIVE_BLEED),
};
