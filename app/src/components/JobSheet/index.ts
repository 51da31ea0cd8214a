export { JobSheet } from './JobSheet';
export { useReport } from './useReport';
