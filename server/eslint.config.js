import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** Limits the imports of `src/<directory>` to itself and `allowedDirectories`. */
const restrictImports = (directory, allowedDirectories) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories],
});

export default defineConfig(
  { ignores: ['dist', '.data'] },
  typescriptEslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            restrictImports('clues', []),
            restrictImports('matching', ['venues', 'db', 'clues/clues.ts']),
            restrictImports('venues', ['db', 'http', 'dependencies.ts']),
          ],
        },
      ],
    },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
);
