import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import typescript from 'typescript-eslint';

const moduleNames = readdirSync(`${import.meta.dirname}/src/modules`).filter(
  name => name !== 'index.ts',
);

const developmentImports = {
  regex: '^\\..*/(dev|test|bench|faults)/',
  message: 'src/ must not import from dev/, test/, bench/ or faults/.',
};
const foreignRepositoryImports = {
  regex: `^(\\.\\./)+(${moduleNames.join('|')})/.*\\.repository\\.js$`,
  message: "Call another module's service, not its repository.",
};
const repositoryImports = {
  regex: '\\.repository\\.js$',
  message: 'A route calls a service, not a repository.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  { ignores: ['dist', '**/*.generated.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev,bench,faults}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createNodeResolver({ extensionAlias: { '.js': ['.ts', '.js'] } })],
    },
    rules: { 'import-x/no-cycle': ['error', { includeTypes: true, ignoreExternal: true }] },
  },
  {
    // The type of a module's services is inferred, so that they are listed once.
    files: ['src/modules/index.ts', 'src/**/*.module.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['src/**'], rules: restrictImports(developmentImports) },
  {
    files: ['src/modules/**'],
    rules: restrictImports(developmentImports, foreignRepositoryImports),
  },
  { files: ['src/**/*.routes.ts'], rules: restrictImports(developmentImports, repositoryImports) },
);
