import { containsOneOf, isOneOf, matching, wordsOf } from './words';
import { isYear } from './year';

const MONTH =
  'month|mo|mm|monat|mois|mes|mese|maand|miesiac|manad|maned|kuukausi|месяц|月|period|periode|periodo';
const YEAR =
  'year|yr|yyyy|fy|[a-z]*jahr|annee|an|ano|anno|jaar|rok|ar|vuosi|год|年';
const DAY = 'day|tag|jour|dia|giorno|dag|dzien';
const DATE =
  '[a-z]*date|[a-z]*datum|fecha|data|dato|pvm|tarih|дата|日付|日期|ds|timestamp|created';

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
export const isOrderHeading = containsOneOf('order|invoice|receipt');
export const isGroupHeading = containsOneOf(
  'category|family|group|class|department|dept|kategorie|[a-z]*gruppe|categorie|famille|categoria|familia|kategoria',
);
export const isUnitHeading = isOneOf(
  'units?|uo ?m|unit of measure|einheit|unite|unidad|unita|eenheid',
);
export const isCurrencyHeading = containsOneOf(
  '[a-z]*currency|wahrung|devise|moneda|moeda|divisa|valuta|waluta',
);
export const isStatusHeading = matching(
  'status|statut|(?:^| )(?:type?|tipo)(?: identifier| id| code)?$|^(?:estado|stato)$',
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

// Old systems run words together, as in QTYSOLD and PRICEEACH.
export const isQuantityHeading = matching(
  'quanti[td]|qty|(?:^| )(?:units|of items|menge|anzahl|stuckzahl|qte|cantidad|unidades|aantal|ilosc|antall?|количество)(?: |$)|数量',
);

const TOTAL =
  '(?:sub|sous )?total(?:s|e|es|i|t)?|totaux|(?:sub|eind)?totaal|sum|(?:zwischen|gesamt|jahres)?summe|(?:ins)?gesamt|gesamtergebnis|summa|suma|soma|somme|razem|ogołem|i alt|yhteensa|итого|всего|合計|合计';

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

const holdsPriceWord = matching(
  'price|preis|prijs|(?:^| )(?:unit ?(?:cost|amount)|each|per (?:unit|item|piece)|pu|prix|precio|prezzo|preco|cena|pris|hinta|цена)(?: |$)',
);
const holdsExtendedWord = containsOneOf(`${TOTAL}|extended|ext|line`);
export const isPriceHeading = (heading: string): boolean =>
  holdsPriceWord(heading) && !holdsExtendedWord(heading);

/** Given per unit by some reports, and per row by others. */
export const mayBePerUnit = containsOneOf('proceeds|cost|royalty');

const REVENUE = 'sales|revenue|turnover|umsatz|vent[ae]s?(?: |$)|omzet';
export const isRevenueHeading = matching(REVENUE);
export const isSalesHeading = matching(
  `${REVENUE}|amount|earnings|betrag|montant|import[eo]|bedrag|kwota|belopp|сумма|(?:^| )(?:${TOTAL}|gross|net|valor)(?: |$)`,
);

/** An amount that goes with a sale, and is not the sale. */
export const isSideAmountHeading = matching(
  '(?:^| )(?:tax|vat|mwst|tva|iva|fee|gebuhr|discount|rabatt|shipping|postage|delivery|tip|refund|paid|due|outstanding|cost|cogs|profit|margin|commission)',
);

/** In the seller's own currency, as opposed to each buyer's. */
export const isHomeAmountHeading = containsOneOf(
  'merchant|converted|settlement|settled|home|base',
);

export const isRateHeading = containsOneOf(
  '^(?:open|high|low|(?:adj )?close)$|%|per (?!day|week|month|interval|period)[a-z]+|percent|percentage|pct|rate|ratio|average|avg|mean|rating|position|index|ctr|temperature|temp|[a-z]*(?:steuersatz|kurs)|satz|taux|tasa|aliquota|stawka',
);

const LEVEL =
  'balance|stock|inventory|on hand|subscribers|followers|headcount|mrr|reading|saldo|solde|[a-z]*bestand|(?:konto|zahler)stand|voorraad';

export const isLevelHeading = isOneOf(
  `(?:(?:running|closing|ending|current|available|account|meter|units|in) )*(?:${LEVEL}|running total)(?: [a-z]{3}| [^a-z])?`,
);
/** "Chicken stock" may be a product, so the figures must bear it out. */
export const mayHeadLevels = matching(
  `(?:^| )(?:(?:active|cumulative|ytd|mtd|lifetime|running total)(?: |$)|(?:${LEVEL})$)`,
);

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
