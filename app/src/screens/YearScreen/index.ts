export * from './YearScreen';
export { GroupYearScreen } from './GroupYearScreen';
