const CURRENCY =
  /^(?:[a-z]{0,3}\$|[€£¥₹₽₺₩₪₴₦₱฿₫]|usd|eur|gbp|chf|cad|aud|nzd|jpy|cny|inr|sek|nok|dkk|isk|pln|czk|huf|ron|bgn|try|uah|brl|mxn|zar|sgd|hkd|aed|rub|thb|krw|idr|myr|ils|twd|vnd|ngn|egp|sar|ars|clp|руб|円|元|kr|zł|kč|ft|lei|s?fr|rs|euros?|dollars?)\.?$/i;

// No "k", "m" or "bn": read as a unit, they would shrink the figure unnoticed.
const MEASURE =
  /^(?:%|kg|lbs?|t|tons?|tonnes?|l|gal|[km]wh|m[23²³]|km|h|hrs?|hours?|pcs?|units?|ea|each|stk|stück|szt|uds)\.?$/i;

export const isCurrency = (text: string): boolean => CURRENCY.test(text);

export const isUnit = (text: string): boolean =>
  isCurrency(text) || MEASURE.test(text);

/** A currency's code in capitals, and anything else as it is. */
export const spellUnit = (unit: string): string =>
  /^[a-z]{3}$/.test(unit) && unit !== 'lei' && CURRENCY.test(unit)
    ? unit.toUpperCase()
    : unit;

/** The unit of "Sales (EUR)" or "Umsatz in €", or a unit on its own. */
export const unitInHeading = (heading: string): string => {
  const words = heading.split(/[\s,()[\]]+/).filter(Boolean);
  const last = words[words.length - 1] ?? '';
  return isUnit(last) && !/^units?$/i.test(last) ? last : '';
};

/** In a name only brackets hold a unit: "Flour 5 kg" is sold by the bag. */
export const unitInBrackets = (name: string): string =>
  unitInHeading(/[([][^\d([]*[)\]]$/.exec(name)?.[0] ?? '');
