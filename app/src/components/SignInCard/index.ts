export * from './SignInCard';
