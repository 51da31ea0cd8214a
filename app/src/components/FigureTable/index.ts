export * from './FigureTable';
export type * from './FigureTableRow';
