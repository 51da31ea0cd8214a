module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', '.cache', 'app/android', 'app/ios'],
  plugins: ['@typescript-eslint'],
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  overrides: [{ files: '*.js', parser: '@typescript-eslint/parser' }],
};
