export { GroupDetailScreen } from './GroupDetailScreen';
