export * from './TechniqueSheet';
