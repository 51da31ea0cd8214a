export * from './ChangesScreen';
