import { TECHNIQUES, type EventKind, type Technique } from '@monthcast/domain';

export const TECHNIQUE_NAMES: Record<Technique, string> = {
  auto: 'Auto',
  blend: 'Blend',
  sma: 'SMA',
  hw: 'Holt-Winters',
};

export const TECHNIQUE_HINTS: Record<Technique, string> = {
  auto: 'Tests SMA and Holt-Winters on your latest months and picks one.',
  blend: 'Averages several different models. There is nothing to tune.',
  sma: 'Simple Moving Average: the mean of the last few months.',
  hw: 'Exponential smoothing of the level, the trend and any season.',
};

export const TECHNIQUE_OPTIONS = TECHNIQUES.map(value => ({
  value,
  label: TECHNIQUE_NAMES[value],
}));

export const EVENT_KIND_NAMES: Record<EventKind, string> = {
  pastPromo: 'Past promotion',
  futurePromo: 'Future promotion',
  special: 'Special event',
};
