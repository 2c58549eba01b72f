import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const PURE = ['quran', 'recognition', 'grading', 'revision', 'sitting'];
const SERVICES = [...PURE, 'formats', 'platform', 'storage', 'media', 'recording', 'playback'];
const SCREENS = ['ui', 'i18n', 'state', 'features', 'app'];
const NODE_ONLY = ['node', 'server', 'packs', 'cli'];

/** What each folder of src/ may import. A folder names only those above it, so no circle of folders can form. */
const LAYERS = {
  quran: [],
  recognition: [],
  grading: ['quran', 'recognition'],
  revision: ['quran'],
  sitting: ['quran', 'grading', 'revision'],
  formats: [],
  platform: ['recognition'],
  storage: [...PURE, 'platform'],
  media: ['quran', 'platform'],
  recording: [...PURE, 'platform', 'storage', 'media'],
  playback: [...PURE, 'platform', 'storage', 'media', 'recording'],
  services: SERVICES,
  i18n: PURE,
  ui: ['quran', 'i18n'],
  state: [...SERVICES, 'services', 'i18n'],
  features: [...SERVICES, 'services', 'i18n', 'ui', 'state'],
  app: [...SERVICES, 'services', 'i18n', 'ui', 'state', 'features'],
  node: SERVICES,
  server: [...SERVICES, 'node'],
  packs: [...SERVICES, 'node', 'server'],
  cli: [...SERVICES, 'ui', 'node', 'server', 'packs'],
};

const LAYER_ZONES = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowed],
  message: `See what src/${layer} may import in eslint.config.mjs.`,
}));

const SOURCE_EXTENSIONS = ['.ts', '.tsx'];

const message = "The phones' JavaScript engine, Hermes, lacks this, and browser tests would not notice.";
const HERMES_LACKS = {
  globals: ['WebAssembly', 'Worker', 'Float16Array', 'SharedArrayBuffer', 'Buffer', 'Iterator'].map((name) => ({
    name,
    message,
  })),
  properties: [
    ...['toSorted', 'union', 'intersection', 'difference', 'isSubsetOf'].map((property) => ({
      property,
      allowObjects: ['z'],
      message,
    })),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'AbortSignal.any',
      'Intl.RelativeTimeFormat',
      'Intl.ListFormat',
      'Intl.Segmenter',
      'Intl.DisplayNames',
    ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message })),
  ],
};

const TESTS = ['**/*.test.ts', 'test/**'];
const inLayers = (layers) => layers.map((layer) => `src/${layer}/**`);

export default defineConfig(
  globalIgnores([
    'build',
    'dist',
    'public',
    'android',
    'ios',
    '.expo',
    '**/.venv',
    '.carry',
    'training',
    'test/fixtures',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  // Expo loads these as CommonJS.
  { files: ['*.js', 'plugins/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: inLayers(SCREENS), extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/resolver-next': [createNodeResolver({ extensions: [...SOURCE_EXTENSIONS, '.web.ts', '.json'] })],
    },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYER_ZONES }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-nodejs-modules': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: inLayers(NODE_ONLY), rules: { 'import-x/no-nodejs-modules': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...inLayers(NODE_ONLY), '**/*.web.{ts,tsx}', '**/*.worker.ts', 'src/platform/web/**'],
    rules: {
      'no-restricted-globals': ['error', ...HERMES_LACKS.globals],
      'no-restricted-properties': ['error', ...HERMES_LACKS.properties],
    },
  },
  {
    files: inLayers(PURE),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'A pure layer imports no library.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'MemberExpression[property.name="now"][object.name=/^(Date|performance)$/]',
            'MemberExpression[object.name="Math"][property.name="random"]',
            'CallExpression[callee.name=/^(fetch|setTimeout|setInterval)$/]',
          ].join(', '),
          message: 'This layer is pure: pass time, chance and data in as arguments.',
        },
      ],
    },
  },
);
