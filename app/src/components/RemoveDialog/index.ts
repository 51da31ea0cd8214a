export * from './RemoveDialog';
export { removalVerbOf } from './wording';
