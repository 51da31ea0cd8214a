export * from './useWhatHappened';
