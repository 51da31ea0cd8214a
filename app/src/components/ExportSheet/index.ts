export * from './ExportSheet';
