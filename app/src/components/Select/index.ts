export * from './OptionPicker';
export * from './Select';
