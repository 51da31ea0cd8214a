export { RoundActions } from './RoundActions';
