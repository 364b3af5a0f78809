/** Forbids imports from the given top-level directories of the project or of src/. */
function forbidImports(files, directories) {
  const group = ['dev', 'test', ...directories].map(directory => `../**/${directory}/**`);
  return {
    files,
    excludedFiles: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...group, './native/**'],
              message: 'Imports point one way: see docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

const UI_DIRECTORIES = ['screens', 'overlay', 'navigation', 'components', 'hooks'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['artifacts/', 'android/', 'tools/', '!.eslintrc.js'],
  rules: {
    curly: 'error',
    // react-native-paper takes render functions as props.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['**/*.test.*', '**/*.spec.*'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
        'no-restricted-properties': ['error', { object: 'Platform' }],
      },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    { files: ['test/**', 'bench/**'], env: { jest: true, node: true } },
    forbidImports(['src/**'], ['native', 'storage']),
    forbidImports(
      ['src/components/**', 'src/hooks/**'],
      ['native', 'storage', 'screens', 'overlay', 'navigation'],
    ),
    forbidImports(['src/stores/**'], ['native', ...UI_DIRECTORIES]),
    forbidImports(['src/storage/**'], ['native', 'stores', ...UI_DIRECTORIES]),
    forbidImports(
      ['src/native/**', 'src/services/**'],
      ['native', 'stores', 'storage', ...UI_DIRECTORIES],
    ),
    forbidImports(
      ['src/types/**', 'src/constants/**', 'src/utils/**'],
      ['native', 'stores', 'storage', 'services', ...UI_DIRECTORIES],
    ),
  ],
};
