import { containsOneOf, isOneOf } from './words';

const holdsVoidWord = containsOneOf(
  'failed|cancell?ed|voided|declined|denied|refunded|returned|storniert|annulee?|cancelad[ao]',
);
const holdsDenial = containsOneOf('no|not|non|partial|partially');
/** A sale that did not go through, or was taken back whole. */
export const isVoidStatus = (text: string): boolean =>
  holdsVoidWord(text) && !holdsDenial(text);

/** No sale either, but only under a heading such as Status or Type. */
export const isIdleType = isOneOf(
  'void|deleted|draft|(?:app )?updates?|re ?downloads?',
);

export const isSaleType = containsOneOf('order|sale|charge|invoice|payment');
/** What a payment provider lists among the sales. */
export const isTransferType = containsOneOf(
  'payout|transfer|withdrawal|deposit|hold|release|reserve|fees?|label|conversion|tax|adjustment|marketing',
);

/** The two sides of a ledger whose amounts carry no sign. */
export const isDirection = isOneOf(
  'debit|credit|d|c|dr|cr|in|out|income|expenses?|s|h|soll|haben|einnahmen?|ausgaben?|af|bij|recettes?|depenses?|ingresos?|gastos?',
);
export const isLedgerTitle = containsOneOf(
  'ledger|account transactions|by account|hauptbuch|grand livre',
);
export const isTenderHeading = containsOneOf(
  'card|funding|payment|method|tender',
);
const holdsRefundWord = containsOneOf(
  'refunds?|returns?|chargebacks?|credit (?:note|memo)|gutschrift|retoure|avoir|devolucion',
);
export const isRefund = (text: string): boolean =>
  holdsRefundWord(text) && !/^no[nt]?\b/i.test(text);
