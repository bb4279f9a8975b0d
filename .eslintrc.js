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
          group: [
            '**/dev/**',
            '**/test/**',
            '**/bench/**',
            '**/scripts/**',
            ...group,
          ],
          message: 'Imports run one way: see docs/architecture.md.',
        },
      ],
    },
  ],
});

const NOT_ON_A_PHONE = 'A phone lacks this, or has only part of it.';

const MISSING_GLOBALS = [
  'window',
  'self',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'alert',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'Buffer',
  'process',
];

const MISSING_MEMBERS = {
  AbortSignal: ['timeout', 'any'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const MISSING_METHODS = ['toSorted', 'formatToParts', 'formatRange'];

// Node and the preview's browser have all of these, so no test would notice.
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message: NOT_ON_A_PHONE })),
    { name: '__DEV__', message: 'What only developers need belongs in dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_MEMBERS).flatMap(([object, members]) =>
      members.map(property => ({ object, property, message: NOT_ON_A_PHONE })),
    ),
    ...MISSING_METHODS.map(property => ({ property, message: NOT_ON_A_PHONE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Property[key.name="notation"][value.value="compact"]',
      'Literal[regex.flags=/v/]',
      'ImportDeclaration[source.value=/^dayjs.plugin.timezone/]',
    ].map(selector => ({ selector, message: NOT_ON_A_PHONE })),
  ],
};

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
    { files: ['src/**', 'domain/**', 'App.tsx'], rules: phoneRules },
    { files: ['scripts/**'], env: { node: true } },
    { files: ['dev/**', 'bench/**'], env: { node: true, browser: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
