export { EffectChart } from './EffectChart';
export { EffectTotal } from './EffectTotal';
