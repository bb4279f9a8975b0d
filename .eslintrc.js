const forbidImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'lucide-react-native',
          message:
            'Import each icon by its path: Metro bundles the whole index.',
        },
      ],
      patterns: [
        {
          group: ['**/dev/**', '**/test/**', '**/bench/**', ...group],
          message: 'Imports run one way: see docs/architecture.md.',
        },
      ],
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  rules: {
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      rules: forbidImports('**/server/**'),
    },
    {
      files: ['server/**'],
      env: { node: true },
      rules: forbidImports('**/src/**', 'react', 'react-native*'),
    },
    {
      files: ['domain/**'],
      rules: forbidImports('**/src/**', '**/server/**', 'node:*', 'react*'),
    },
    { files: ['dev/**', 'bench/**'], env: { node: true, browser: true } },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
  ],
};
