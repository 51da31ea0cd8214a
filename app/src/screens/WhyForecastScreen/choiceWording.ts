import { TECHNIQUE_HINTS } from '../../config/labels';
import type {
  AutoChoice,
  Explanation,
  Family,
  ForecastRequest,
} from '../../forecast';
import { countOf, formatRounded, roundingFor } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

const FAMILY_NAMES: Record<Family, string> = {
  sma: 'SMA',
  holt: 'Holt-Winters without a season',
  seasonal: 'Holt-Winters with a season',
};

const trialText = (
  { scoredMonths, heldOutMonths }: AutoChoice,
  { pattern }: ForecastRequest,
) =>
  `${pattern ? 'With the yearly pattern taken out, ' : ''}Auto had each model forecast your last ${countOf(scoredMonths, 'month')}, starting only from months before the last ${heldOutMonths === 1 ? 'one' : heldOutMonths}.`;

const verdictText = (
  { family, finalists, decidedBy }: AutoChoice,
  misses: readonly string[],
) => {
  const name = FAMILY_NAMES[family];
  const at = finalists.findIndex(finalist => finalist.family === family);
  const passedOver = finalists
    .filter(
      ({ strayed, mae }, other) =>
        other !== at &&
        strayed &&
        (mae < finalists[at].mae || misses[other] === misses[at]),
    )
    .map(finalist => FAMILY_NAMES[finalist.family]);
  const rivals = misses.filter(
    (_, other) => other !== at && !finalists[other].strayed,
  );
  const subject = passedOver.length > 0 ? `Of the rest, ${name}` : name;
  const verdicts = {
    lowestError:
      passedOver.length > 0 && rivals.length === 0
        ? `${name} stays closest.`
        : `${subject} missed by least${rivals.includes(misses[at]) ? ', though only just' : ''}.`,
    tie: `${subject} did as well as any, and is the simplest.`,
    intermittent: `SMA stays, as many months are 0 and no ${passedOver.length > 0 ? 'other ' : ''}model was 10% better.`,
  };
  return joinSentences(
    passedOver.length > 0 &&
      `Auto passed over ${passedOver.join(' and ')}, whose next year would stray too far from a cautious forecast.`,
    verdicts[decidedBy],
  );
};

/** Why the technique is used and, under Auto, how each family did in its trial. */
export const choiceTextsOf = (
  { auto, fit }: Explanation,
  request: ForecastRequest,
) => {
  if (auto === null) {
    return {
      reason: `Chosen for this series. ${TECHNIQUE_HINTS[fit.technique]}`,
      trial: null,
    };
  }
  const round = roundingFor(request.values);
  const misses = auto.finalists.map(({ mae }) => formatRounded(round(mae)));
  return {
    reason: `${trialText(auto, request)} ${verdictText(auto, misses)}`,
    trial: {
      heading: `Average miss in those ${auto.scoredMonths} months`,
      rows: auto.finalists.map(({ family }, at) => ({
        name: FAMILY_NAMES[family],
        miss: misses[at],
        chosen: family === auto.family,
      })),
    },
  };
};
