const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const tseslint = require('typescript-eslint');

/** A directory of src/ may import only the directories after it. */
const LAYERS = [
  'phone',
  'screens',
  'components',
  'hooks',
  'stores',
  'sync',
  'api',
  'scan',
  'transfer',
  'services',
  'i18n',
  'contract',
  'archery',
];
const MAX_DIRECTORY_DEPTH = 4;

const developmentImports = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)/',
  message: 'Shipped code must not import dev/, test/ or scripts/.',
};

const iconIndexImport = {
  name: 'lucide-react-native',
  message: 'Import icons from src/icons.ts.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [iconIndexImport],
          patterns: [developmentImports, ...patterns],
        },
      ],
    },
  };
}

/** One rule for each depth, so that screens/train/scan is not mistaken for src/scan. */
function restrictLayer(layer, layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex).join('|');
  return Array.from({ length: MAX_DIRECTORY_DEPTH }, (_, depth) =>
    restrictImports([`src/${layer}/${'*/'.repeat(depth)}*.{ts,tsx}`], {
      regex: `^(\\.\\./){${depth + 1}}(${higherLayers})(/|$)`,
      message: `src/${layer} must not import a higher layer.`,
    }),
  );
}

module.exports = defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'coverage',
    'test-results',
    '.cache',
    '.data',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/__tests__/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['src/{screens,components}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
        {
          selector: 'JSXText[value=/[a-z]{2}/i]',
          message: 'Take text from i18next.',
        },
      ],
    },
  },
  LAYERS.flatMap(restrictLayer),
  restrictImports(['App.tsx'], {
    regex: '/phone/',
    message: 'Only entry points import src/phone.',
  }),
  restrictImports(['src/archery/**/*.ts'], {
    regex: `^[^.]|^(\\.\\./)+(theme|${LAYERS.slice(0, -1).join('|')})(/|$)`,
    message: 'src/archery imports only itself.',
  }),
  restrictImports(['server/**/*.ts'], {
    regex: '^(\\.\\./)+src/(?!contract/|archery/)',
    message: 'The server imports only src/contract and src/archery.',
  }),
);
