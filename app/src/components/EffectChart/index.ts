export * from './EffectChart';
export * from './EffectTotal';
