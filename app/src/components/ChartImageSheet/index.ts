export * from './ChartImageSheet';
export * from './useSendItems';
