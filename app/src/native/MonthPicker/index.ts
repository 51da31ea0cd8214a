export { MonthPicker } from './MonthPicker';
