export * from './RestoreSheet';
export { useImportFile } from './useImportFile';
