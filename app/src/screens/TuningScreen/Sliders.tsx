import { LIMITS, type Technique } from '@monthcast/domain';
import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StepSlider } from '../../components/StepSlider';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { MIN_SEASONAL_ACTUALS } from '../../forecast';
import { countOf, formatHundredths } from '../../utils/formatNumber';
import type { Tuning } from './useTuning';

interface SlidersProps {
  tuning: Tuning;
  locked: boolean;
}

const GROUPS = [
  {
    technique: 'hw',
    scale: { min: LIMITS.minSmoothing, max: LIMITS.maxSmoothing, step: 0.01 },
    format: formatHundredths,
    sliders: [
      {
        name: 'alpha',
        label: 'Alpha',
        hint: 'Level. Higher follows the latest months sooner.',
      },
      {
        name: 'beta',
        label: 'Beta',
        hint: 'Trend. Higher lets the slope turn sooner.',
      },
      {
        name: 'gamma',
        label: 'Gamma',
        hint: 'Seasonality. Higher favours the latest year’s pattern.',
      },
    ],
  },
  {
    technique: 'sma',
    scale: { min: LIMITS.minSmaWindow, max: LIMITS.maxSmaWindow, step: 1 },
    format: (months: number) => countOf(months, 'month'),
    sliders: [
      {
        name: 'smaWindow',
        label: 'SMA window',
        hint: 'How many of the latest months are averaged.',
      },
    ],
  },
] as const;

const GAMMA_UNUSED = {
  tooFewMonths: `Not used under ${MIN_SEASONAL_ACTUALS} months with a value.`,
  turnedOff: 'Used only while Seasonal is on.',
  pattern: 'Not used, as the yearly pattern sets the season.',
  auto: 'Not used, as Auto chose no season.',
};

export const Sliders: React.FC<SlidersProps> = ({ tuning, locked }) => {
  const { settings, noSeasonReason, forecast, slide, change } = tuning;
  const auto = settings.technique === 'auto';
  const whyNoGamma = noSeasonReason ?? (settings.seasonal ? null : 'auto');
  // A year that repeats is exact for Holt-Winters, and a constant for SMA too.
  const isExactFor = (technique: Technique) =>
    forecast?.fit.exact && (technique === 'hw' || !forecast.fit.seasonal);
  return GROUPS.filter(
    ({ technique }) => auto || technique === settings.technique,
  ).map(({ technique, scale, format, sliders }) => (
    <Card key={technique}>
      {isExactFor(technique) && (
        <Notice message="The model fits this history exactly, so these settings change nothing." />
      )}
      {sliders.map(({ name, label, hint }) => {
        const unused = name === 'gamma' ? whyNoGamma : null;
        return (
          <StepSlider
            key={name}
            label={label}
            hint={unused ? `Seasonality. ${GAMMA_UNUSED[unused]}` : hint}
            value={settings[name]}
            format={format}
            disabled={locked || unused !== null}
            onSlide={value => slide({ technique, [name]: value })}
            onChange={value => change({ technique, [name]: value })}
            {...scale}
          />
        );
      })}
      {!locked && (
        <AppText variant="caption" tone="muted">
          {auto
            ? `A change here switches to ${TECHNIQUE_NAMES[technique]}.`
            : 'Reset returns to Auto.'}
        </AppText>
      )}
    </Card>
  ));
};
