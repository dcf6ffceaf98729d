import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import babelParser from '@babel/eslint-parser';
import globals from 'globals';

const APP = ['App.js', 'index.js', 'index.web.js', 'src/**', 'dev/app/**'];
const TESTS = ['**/*.test.js'];

const features = readdirSync(new URL('src/features', import.meta.url), {
  withFileTypes: true,
})
  .filter(item => item.isDirectory())
  .map(item => item.name);

const importZones = [
  {
    target: './core',
    from: ['./src', './server', './pack-builder'],
    message: 'core/ depends on no other part.',
  },
  ...['src', 'server', 'pack-builder'].map((part, _, parts) => ({
    target: `./${part}`,
    from: parts.filter(other => other !== part).map(other => `./${other}`),
    message: 'Share code through core/.',
  })),
  {
    target: [
      './App.js',
      './index.js',
      './index.web.js',
      './core',
      './src',
      './server',
      './pack-builder',
    ],
    from: ['./dev', './test', './bench'],
    message: 'A dev entry point hands stand-ins in.',
  },
  {
    target: ['components', 'services', 'store', 'theme', 'platform'].map(
      folder => `./src/${folder}`,
    ),
    from: './src/features',
    message: 'Shared parts import no feature.',
  },
  ...features.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...features.map(other => `./${other}/index.js`)],
    message: 'Reach another feature through its index.js.',
  })),
];

const MISSING_IN_HERMES = 'Hermes does not have it.';

export default [
  {ignores: ['**/.data', '**/.expo', '**/dist', 'test-results']},
  js.configs.recommended,
  {
    plugins: {import: importPlugin},
    languageOptions: {globals: globals['shared-node-browser']},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    ignores: TESTS,
    rules: {'import/no-restricted-paths': ['error', {zones: importZones}]},
  },
  {ignores: [...APP, 'core/**'], languageOptions: {globals: globals.node}},
  {files: [...TESTS, '**/*.cjs'], languageOptions: {globals: globals.node}},
  {
    files: ['server/**/*.js', 'dev/**/*.js'],
    ignores: APP,
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          configFile: false,
          parserOpts: {plugins: ['decorators-legacy']},
        },
      },
    },
  },
  {
    files: [...APP, 'test/jest/**'],
    plugins: {react, 'react-hooks': reactHooks},
    languageOptions: {
      parserOptions: {ecmaFeatures: {jsx: true}},
      globals: {
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: {react: {version: 'detect'}},
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Use confirm() or showToast().',
        },
      ],
    },
  },
  {
    files: ['src/platform/browser/**', 'dev/app/**', 'test/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['src/**/*.test.js', 'test/jest/**'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['core/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: MISSING_IN_HERMES},
        {object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES},
        {object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES},
        {object: 'Intl', property: 'Segmenter', message: MISSING_IN_HERMES},
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|@nestjs|typeorm)',
              message: 'core/ is pure logic.',
            },
          ],
        },
      ],
    },
  },
];
