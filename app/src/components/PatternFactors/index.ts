export * from './PatternFactors';
