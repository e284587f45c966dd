/** Libraries that only run on a phone. The rest of the app reaches them through AppServices. */
const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-pager-view',
  'react-native-pdf',
  'react-native-share-menu',
];

const forbidImports = (targets, sources) => ({
  target: targets.map(directory => `./src/${directory}`),
  from: sources.map(directory => `./src/${directory}`),
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import-x'],
  ignorePatterns: ['/server', '/android', '/ios', '/e2e/results', 'schema.d.ts'],
  settings: {
    'import-x/extensions': ['.ts', '.tsx'],
    'import-x/ignore': ['node_modules'],
    'import-x/resolver': { typescript: true },
  },
  rules: {
    'no-empty': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
    'import-x/no-cycle': ['error', { ignoreExternal: true }],
    'import-x/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src/**/!(*.test).{ts,tsx}', from: ['./dev', './server'] },
          forbidImports(['api', 'auth', 'offline', 'components'], ['screens', 'navigation']),
          forbidImports(['api', 'auth', 'offline', 'components', 'screens'], ['native']),
          forbidImports(
            ['services', 'native'],
            ['api', 'auth', 'offline', 'components', 'screens'],
          ),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          ...['URL', 'URLSearchParams'].map(name => ({
            name,
            message: "React Native's is not WHATWG-compliant; import react-native-url-polyfill.",
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
            property => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
          ),
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/native/**'],
      rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES] },
    },
    {
      files: ['**/__tests__/**', 'test/**', 'e2e/**'],
      env: { jest: true, node: true },
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
    },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
