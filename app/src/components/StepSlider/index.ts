export * from './StepSlider';
