export * from './PickerFace';
