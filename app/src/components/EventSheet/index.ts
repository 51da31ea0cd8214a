export { EventSheet } from './EventSheet';
export type { EventChanges } from './eventForm';
