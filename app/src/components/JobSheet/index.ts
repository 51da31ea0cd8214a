export * from './JobSheet';
