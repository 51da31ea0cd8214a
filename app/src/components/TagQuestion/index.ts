export * from './TagQuestion';
