export * from './ImportPreviewScreen';
