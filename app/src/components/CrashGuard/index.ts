export * from './CrashGuard';
