import { fold } from './cell';

export const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

// A slash adds a regional form, an irregular short one, or a date's genitive.
const LANGUAGES = [
  ENGLISH_MONTHS.join(' '),
  'januar/jänner februar/feber märz/maerz/mrz april mai juni juli august september oktober november dezember',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre/setiembre octubre noviembre diciembre',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'januari februari maart/mrt april mei juni juli augustus september oktober november december',
  'januari februari mars/marts april maj juni juli augusti september oktober november desember',
  'styczeń/stycznia luty/lutego marzec/marca kwiecień/kwietnia maja czerwiec/czerwca lipiec/lipca sierpień/sierpnia wrzesień/września października listopada grudzień/grudnia',
  'tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta',
  'leden/ledna února březen/března duben/dubna květen/května červen/června/čvn červenec/července/čvc srpen/srpna září říjen/října listopadu prosinec/prosince',
  'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
  'január február március április május június július augusztus szeptember október november december',
];

const SHORTEST = 3;

/** Maps each prefix of a name to its month. In a clash, the first language wins. */
const buildIndex = (): Map<string, number> => {
  const index = new Map<string, number>();
  for (const language of LANGUAGES) {
    for (const [at, forms] of fold(language).split(' ').entries()) {
      for (const form of forms.split('/')) {
        for (let length = SHORTEST; length <= form.length; length++) {
          const start = form.slice(0, length);
          index.set(start, index.get(start) ?? at + 1);
        }
      }
    }
  }
  return index;
};

let monthNumbers: Map<string, number> | undefined;

/** 1 to 12 for a folded month name, whole or cut short. */
export const monthNumberOfName = (word: string): number | undefined =>
  (monthNumbers ??= buildIndex()).get(word);
