export * from './TrackRecordScreen';
export * from './GroupTrackRecordScreen';
