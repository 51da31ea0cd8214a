import type { ForecastSettings, Technique } from '@monthcast/domain';
import { noSeasonReasonOf } from './history';
import type { FitResult, ForecastRequest } from './types';

type FittedParameters = Pick<
  FitResult,
  'seasonal' | 'smaWindow' | 'alpha' | 'beta' | 'gamma'
>;

const hasSliders = (technique: Technique) =>
  technique === 'sma' || technique === 'hw';

/**
 * The settings after a switch of technique. `autoFit` is read only under Auto.
 *
 * SMA and Holt-Winters take over from Auto where it stood: with its fitted
 * values, and with Seasonal off if it could have used a season and did not.
 * Auto and Blend judge the season themselves, so a switch back to either turns
 * Seasonal on again.
 */
export const settingsOnSwitch = (
  request: ForecastRequest,
  technique: Technique,
  autoFit?: FittedParameters,
): ForecastSettings => {
  const { settings } = request;
  if (!hasSliders(technique)) {
    const seasonal = settings.seasonal || hasSliders(settings.technique);
    return { ...settings, technique, seasonal };
  }
  if (settings.technique !== 'auto' || !autoFit) {
    return { ...settings, technique };
  }
  return {
    ...settings,
    technique,
    smaWindow: autoFit.smaWindow ?? settings.smaWindow,
    alpha: autoFit.alpha ?? settings.alpha,
    beta: autoFit.beta ?? settings.beta,
    gamma: autoFit.gamma ?? settings.gamma,
    seasonal: noSeasonReasonOf(request) ? settings.seasonal : autoFit.seasonal,
  };
};
