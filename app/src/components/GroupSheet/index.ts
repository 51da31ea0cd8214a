export { GroupSheet } from './GroupSheet';
