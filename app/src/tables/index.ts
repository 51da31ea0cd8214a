export { EXPORT_HEADER, writeExportRows, type ExportRow } from './exportCsv';
export { checkFileSize, LARGEST_FILE_BYTES } from './limits';
export { hasUnfinishedMonths, valuesToImport } from './monthlyValues';
export * from './pastedValues';
export { readTable } from './readTable';
export { openFiles, openText, type TableSource } from './source/open';
export type * from './types';
