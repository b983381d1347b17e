import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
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

const namedZodImport = {
  selector: "ImportDeclaration[source.value='zod'] > ImportSpecifier[imported.name='z']",
  message: "Use import * as z: the named export defeats tree shaking of zod's locales.",
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  { ignores: ['dist', '**/*.generated.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev,bench,faults}/**/*.ts', 'build.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': ['error', namedZodImport],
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
  { files: ['src/**'], rules: restrictImports(developmentImports) },
  {
    files: ['src/modules/**'],
    rules: restrictImports(developmentImports, foreignRepositoryImports),
  },
  { files: ['src/**/*.routes.ts'], rules: restrictImports(developmentImports, repositoryImports) },
);
