export * from './TextTabs';
