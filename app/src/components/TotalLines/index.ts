export * from './TotalLines';
