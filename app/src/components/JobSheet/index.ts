export * from './JobSheet';
export * from './useReport';
