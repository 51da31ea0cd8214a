export * from './SnackbarHost';
