/** The regions that use Letter, as Unicode CLDR lists them. */
const LETTER_REGION = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

export const paperFor = (languageTag: string): 'letter' | 'a4' =>
  LETTER_REGION.test(languageTag) ? 'letter' : 'a4';
