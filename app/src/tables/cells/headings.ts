import { fold } from './cell';
import { isYear } from './year';

// The last result is cached, as one heading is tested against many word lists.
let latest = { heading: '', words: '' };

/** Lower-case words with single spaces, whatever joined them. */
export const wordsOf = (heading: string): string => {
  if (heading !== latest.heading) {
    const words = fold(
      heading.slice(0, 120).replace(/([a-z])([A-Z])/g, '$1 $2'),
    )
      .replace(/[%#]/g, ' $& ')
      .replace(/[\s_.,:;*/\\()[\]'’°–-]+/g, ' ')
      .trim();
    latest = { heading, words };
  }
  return latest.words;
};

const matching = (source: string) => {
  const pattern = new RegExp(source);
  return (heading: string): boolean => pattern.test(wordsOf(heading));
};

/** Whether a heading holds one of the words. */
const containsOneOf = (words: string) => matching(`(?:^| )(?:${words})(?: |$)`);

/** Whether a heading is one of the words, and nothing else. */
const isOneOf = (words: string) => matching(`^(?:${words})$`);

const MONTH =
  'month|mo|mm|monat|mois|mes|mese|maand|miesiac|manad|maned|kuukausi|period|periode|periodo';
const YEAR = 'year|yr|yyyy|fy|[a-z]*jahr|annee|an|ano|anno|jaar|rok|ar|vuosi';
const DAY = 'day|tag|jour|dia|giorno|dag|dzien';
const DATE = '[a-z]*date|[a-z]*datum|fecha|data|dato|pvm|ds|timestamp|created';

const holdsDateWord = containsOneOf(`${DATE}|${MONTH}|${DAY}|week`);
const holdsSpanWord = containsOneOf('per|to|this|last|by|pro|par|por|\\d+');
export const isDateHeading = (heading: string): boolean =>
  holdsDateWord(heading) && !holdsSpanWord(heading);

export const isMonthHeading = isOneOf(
  `(?:[a-z]+ )?(?:${MONTH})(?: no| nr| num| number)?`,
);
export const isYearHeading = isOneOf(
  `(?:fiscal |financial |calendar )?(?:${YEAR})`,
);
export const isFiscalHeading = containsOneOf(
  'fy|fiscal|financial|geschaftsjahr',
);
export const isDayHeading = isOneOf(DAY);

/** A date, but not the one on which the sale was made. */
export const isSideDateHeading = matching(
  '(?:^| )(?:due|end|to$|ship|deliver|paid|payout|settle|value|valuta|valeur|updat|last|modif|expir|birth|launch|avail|fallig|liefer|echeance|vencim|scadenza)',
);

const CODE = 'id|no|nr|n|num|number|numero|numer|code|codigo|codice|kod|ref|#';
const ITEM =
  'sku|item|product|article|artikel|produkt|produit|producto|produto|prodotto|articulo|articolo|material|part|series|unique|asin|app|package|title';
const PARTY =
  'invoice|order|account|check|cheque|receipt|customer|store|shop|branch|dept|department|rechnung|beleg|konto|kunde|filiale|facture|factura|client|transaction|user';

export const isItemHeading = isOneOf(
  `(?:${ITEM})(?: ?(?:${CODE}|nummer|name|title))?|id|code|name`,
);
/** A plain "ID" or "Name" may be the sale's or the customer's. */
export const holdsItemWord = matching(ITEM);
export const isDescriptionHeading = isOneOf(
  `(?:(?:${ITEM}) ?)?(?:description|name|title|bezeichnung|beschreibung|designation|libelle|descripcion|descrizione|descricao|omschrijving|nazwa)|product|item|account`,
);
export const isUnitHeading = isOneOf(
  'units?|uo ?m|unit of measure|einheit|unite|unidad|unita|eenheid',
);
export const isCurrencyHeading = containsOneOf(
  '[a-z]*currency|wahrung|devise|moneda|moeda|divisa|valuta|waluta',
);

const endsAsCode = matching(
  `(?:^| )(?:${CODE}|identifier|reference|referenz|sku|ean|upc|isbn|barcode|iban|zip|(?:zip|post)code|postal|plz|phone|version|last ?4|suffix|(?:${ITEM}|${PARTY})(?:id|no|nr|number|code)|[a-z]+(?:nummer|nr))$`,
);
// "No. of orders" and "Número de pedidos" count things; a singular names one.
const startsAsCode = matching(`^(?:${CODE}) (?!of |sold).*[^si]$`);
const isCalendarHeading = isOneOf(
  `${MONTH}|${DAY}|week|weekday|kw|quarter|qtr|hour|row|line`,
);

/** "Shop" may head the numbers of shops, or the takings of one. */
export const mayHeadEither = isOneOf(`${ITEM}|${PARTY}|number|no|time`);

// "Expiry year", but not "Sales last year".
const endsAsDatePart = matching(
  '(?:exp[a-z]*|birth|order|invoice|model|of) (?:year|month|week)$',
);

/** Numbers that name something, and so are never added up. */
export const isIdentifierHeading = (heading: string): boolean =>
  endsAsCode(heading) ||
  startsAsCode(heading) ||
  mayHeadEither(heading) ||
  isCalendarHeading(heading) ||
  endsAsDatePart(heading) ||
  isYearHeading(heading);

export const isQuantityHeading = containsOneOf(
  'quantity|qty|units|menge|anzahl|stuckzahl|quantite|qte|cantidad|unidades|quantita|quantidade|aantal|ilosc|antall?',
);

const TOTAL =
  '(?:sub|sous )?total(?:s|e|es|i|t)?|totaux|(?:sub|eind)?totaal|sum|(?:zwischen|gesamt|jahres)?summe|(?:ins)?gesamt|gesamtergebnis|summa|suma|soma|somme|razem|ogołem|i alt|yhteensa';

export const holdsTotalWord = containsOneOf(`${TOTAL}|all|overall|combined`);

/** "Total" and nothing that could make it a product's or a measure's name. */
export const isBareTotal = isOneOf(
  `(?:grand |gran |sub |overall |annual |year |monthly |(?:q|fy ?)?\\d+ )?(?:${TOTAL})(?: general| generale| geral| complessivo| (?:19|20)\\d\\d| q\\d| for .*)?`,
);

/** What "Total Income" or "North Total" would be the total of. */
export const subjectOfTotal = (label: string): string =>
  wordsOf(label)
    .split(' ')
    .filter(word => word !== 'less' && !holdsTotalWord(word))
    .join(' ');

export const isProfitLine = isOneOf(
  '(?:gross |net |operating )?(?:profit|loss)(?: loss| before tax(?:es)?| after tax(?:es)?)?|net (?:operating |ordinary |other )?(?:income|earnings)(?: loss)?|operating income|gross margin|ebit(?:da)?|rohertrag|gewinn|(?:betriebs)?ergebnis|marge brute|resulta(?:t|do|at)(?: net| neto)?|(?:bruto|netto)?winst',
);

/** A line that is worked out from the months, and is not one of them. */
export const isSummary = containsOneOf(
  `${TOTAL}|ytd|average|avg|mean|median|min|max|minimum|maximum|count|records|rows|m13|change|growth|variance|var|diff|vs|%|durchschnitt|mittelwert|moyenne|promedio|media|gemiddelde?|balance|saldo|solde`,
);

const holdsPriceWord = containsOneOf(
  '(?:unit)?price|unit ?(?:cost|amount)|each|per|pu|(?:einzel|stuck)?preis|prix|precio|prezzo|preco|(?:stuk)?prijs|cena|pris|hinta',
);
const holdsExtendedWord = containsOneOf(`${TOTAL}|extended|ext|line`);
export const isPriceHeading = (heading: string): boolean =>
  holdsPriceWord(heading) && !holdsExtendedWord(heading);

/** Given per unit by some reports, and per row by others. */
export const mayBePerUnit = containsOneOf('proceeds|cost|royalty');

export const isRateHeading = containsOneOf(
  '%|percent|percentage|pct|rate|ratio|average|avg|mean|rating|index|ctr|temperature|temp|[a-z]*(?:steuersatz|kurs)|satz|taux|tasa|aliquota|stawka',
);

const holdsLevelWord = containsOneOf(
  'balance|stock|inventory|on hand|active|cumulative|running|ytd|mtd|lifetime|subscribers|followers|headcount|mrr|reading|saldo|solde|[a-z]*bestand|(?:konto|zahler)stand|voorraad',
);
const holdsFlowWord = containsOneOf(
  'new|added|lost|gained|change|sold|received',
);
export const isLevelHeading = (heading: string): boolean =>
  holdsLevelWord(heading) && !holdsFlowWord(heading);

const isQuarter = matching(
  '^(?:(?:fy ?)?\\d{2,4} ?)?(?:(?:q|t|qtr|quarter|quartal|trimestre|kwartaal|kvartal) ?[1-4]|[1-4](?:st|nd|rd|th|er|e)? ?(?:q|t|qtr|quarter|quartal|trimestre|kwartaal|kvartal)|jan[a-z]* mar[a-z]*|apr[a-z]* june?|july? sep[a-z]*|o[ck]t[a-z]* de[a-z]+)(?: ?(?:fy ?)?\\d{2,4})?$',
);
const isHalfYear = isOneOf('(?:\\d{4} ?)?[hs][12](?: \\d{2,4})?');
const isWeekNumber = isOneOf(
  '(?:\\d{4} ?)?(?:w|wk|week|kw|semaine|semana) ?\\d\\d?(?: \\d{2,4})?',
);

export const isSubtotalLabel = (text: string): boolean =>
  isSummary(text) || isQuarter(text) || isHalfYear(text) || isYear(text);

const isQuarterHeading = isOneOf('(?:year )?(?:quarter|qtr|quartal|trimestre)');
const isWeekHeading = isOneOf(
  '(?:year |iso )?(?:week|wk|kw|semaine|semana)(?: no| number)?',
);

/** The period, other than a month or a day, that a heading or a cell names. */
export const cadenceOfHeading = (text: string): string | null => {
  if (isQuarter(text) || isQuarterHeading(text)) {
    return 'quarterly';
  }
  if (isWeekNumber(text) || isWeekHeading(text)) {
    return 'weekly';
  }
  return isHalfYear(text) ? 'half-yearly' : null;
};

export const isStatusHeading = matching(
  'status|statut|^(?:state|estado|stato|type?)$',
);
export const isVoidStatus = isOneOf(
  'failed|cancell?ed|void|voided|declined|deleted|draft|storniert|annulee?',
);

/** The two sides of a ledger whose amounts carry no sign. */
export const isDirection = isOneOf(
  'debit|credit|d|c|dr|cr|in|out|income|expenses?|s|h|soll|haben|einnahmen?|ausgaben?|af|bij|recettes?|depenses?|ingresos?|gastos?',
);
export const isRefund = isOneOf(
  'refund|return|credit (?:note|memo)|gutschrift',
);
