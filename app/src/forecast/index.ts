export type * from './auto/types';
export { MIN_ACTUALS, MIN_SEASONAL_ACTUALS } from './constants';
export { isPromotion, monthUpliftOf, upliftsOf } from './events';
export { explainSteps } from './explanation/explain';
export type * from './explanation/types';
export { groupMemberOf, memberValueAt } from './group/member';
export { groupRangeOf } from './group/range';
export { groupSumSteps, nextIndexOf } from './group/sum';
export type * from './group/types';
export { isIntermittent, noSeasonReasonOf } from './history';
export {
  lentFactorSteps,
  MIN_LENDER_ACTUALS,
  patternOfferSteps,
} from './pattern/offer';
export type * from './pattern/types';
export { forecastSteps } from './pipeline';
export { planForecast } from './plan/plan';
export type * from './plan/types';
export { rangeOf } from './range/range';
export { MIN_RANGE_ACTUALS } from './range/spread';
export { statisticsOf } from './statistics';
export { settingsOnSwitch } from './switching';
export { MIN_SCORED, MIN_SEASONAL_RECORD_ACTUALS } from './trackRecord/replay';
export { replayedRowsSteps, reviewSteps } from './trackRecord/review';
export { leanOf } from './trackRecord/score';
export {
  blendOfferSteps,
  trackRecordSteps,
  typicalMissSteps,
} from './trackRecord/trackRecord';
export type * from './trackRecord/types';
export type * from './types';
