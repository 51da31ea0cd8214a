export * from './FigureScroll';
