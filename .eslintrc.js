module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', '.cache', 'app/android', 'app/ios'],
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  plugins: ['@typescript-eslint'],
};
