export * from './TrackRecordScreen';
