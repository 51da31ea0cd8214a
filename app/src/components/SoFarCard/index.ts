export * from './SoFarCard';
