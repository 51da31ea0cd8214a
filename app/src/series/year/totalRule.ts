import type { TotalRule } from '@monthcast/domain';
import type { SeriesDoc } from '../../types/seriesDoc';
import { foldText } from '../../utils/foldText';
import { planningOf } from '../planning';

// Each looks at a name's last word, which says what is counted: "Paid
// subscribers" is a level, and "Subscriber revenue" is not.
const LEVEL =
  /\b(subscribers|followers|headcount|employees|balance|inventory|stock (level|on hand)|(active|paying|total) (users|customers|members)|members|mrr|arr|mau)$/;
const AVERAGE = /^(average|avg)\b|\b(rate|ratio|price|temperature)$|%$/;
const FLOW =
  /\b(new|net|lost|gained|added|joined|churned|cancell?ed|sold|bought|purchased|of|in|to|from|for)\b/;

/** What a name suggests. Whatever is in doubt is summed. */
export const guessTotalRule = (name: string, unit: string): TotalRule => {
  const words = foldText(name.replace(/\(.*\)/, '')).trim();
  if (unit === '%' || AVERAGE.test(words)) {
    return 'average';
  }
  return LEVEL.test(words) && !FLOW.test(words) ? 'last' : 'sum';
};

export const totalRuleOf = (doc: SeriesDoc): TotalRule =>
  planningOf(doc).totalRule ?? guessTotalRule(doc.series.name, doc.series.unit);
