export { useChangeMany } from './useChangeMany';
