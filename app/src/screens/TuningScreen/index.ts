export * from './TuningScreen';
