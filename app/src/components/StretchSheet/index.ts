export { StretchSheet } from './StretchSheet';
