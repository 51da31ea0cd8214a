export * from './EventsScreen';
