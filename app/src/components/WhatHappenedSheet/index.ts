export { useWhatHappened } from './useWhatHappened';
