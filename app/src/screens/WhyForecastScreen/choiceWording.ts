import { TECHNIQUE_HINTS } from '../../config/labels';
import type { AutoChoice, Explanation, Family } from '../../forecast';
import { countOf } from '../../utils/formatNumber';

export const FAMILY_NAMES: Record<Family, string> = {
  sma: 'SMA',
  holt: 'Holt-Winters without a season',
  seasonal: 'Holt-Winters with a season',
};

const VERDICTS: Record<AutoChoice['decidedBy'], string> = {
  lowestError: 'missed by least',
  tie: 'did as well as any, and is the simplest',
  intermittent:
    'stays, as many months are 0 and Holt-Winters was not 10% better',
};

export const whyChosen = ({ auto, fit }: Explanation): string =>
  auto
    ? `Auto hid your last ${countOf(auto.heldOutMonths, 'month')} and had each model forecast them. ${FAMILY_NAMES[auto.family]} ${VERDICTS[auto.decidedBy]}.`
    : `Set in Tuning. ${TECHNIQUE_HINTS[fit.technique]}`;
