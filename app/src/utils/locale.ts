import { isEqual } from 'es-toolkit';

/** How the device writes numbers and dates. The app's own text stays English. */
export interface Locale {
  /** Such as `de-CH`. */
  languageTag: string;
  /** The user may have chosen other separators than the language's own. */
  decimalSeparator: string;
  groupingSeparator: string;
}

const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** What `Intl` holds for a language, or for the engine's default one. */
export const intlLocale = (languageTag?: string): Locale => {
  const formatter = new Intl.NumberFormat(languageTag);
  // iOS lacks `formatToParts`.
  const separators = formatter.format(1234567.5).replace(/\p{Nd}/gu, '');
  return {
    languageTag: formatter.resolvedOptions().locale.split('-u-')[0],
    decimalSeparator: separators.slice(-1),
    groupingSeparator: separators.slice(-2, -1),
  };
};

let current: Locale | undefined;

export const currentLocale = (): Locale => (current ??= intlLocale());

export const setLocale = (locale: Locale): void => {
  if (!isEqual(locale, current)) {
    current = locale;
  }
};

/** Keeps what `make` gives, from its first use until the locale changes. */
export const perLocale = <Made>(
  make: (locale: Locale) => Made,
): (() => Made) => {
  let kept: { locale: Locale; made: Made } | undefined;
  return () => {
    const locale = currentLocale();
    if (kept?.locale !== locale) {
      kept = { locale, made: make(locale) };
    }
    return kept.made;
  };
};

const hasArabicDigits = ({ decimalSeparator }: Locale): boolean =>
  decimalSeparator === ARABIC_DECIMAL_SEPARATOR;

/**
 * The tag to give `Intl`. It names the Gregorian calendar, which series' months
 * follow, because the `calendar` option does not work on iOS. Arabic and Persian
 * phones offer two sets of digits, and only the separator tells which is in use.
 */
export const intlTag = perLocale(locale => {
  const tag = `${locale.languageTag}-u-ca-gregory`;
  const arabic = hasArabicDigits(locale);
  return arabic === hasArabicDigits(intlLocale(locale.languageTag))
    ? tag
    : `${tag}-nu-${arabic ? 'arab' : 'latn'}`;
});
