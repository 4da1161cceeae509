import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

// Imports run one way, down each list. Layers in one row may import each other.
const backendLayers = [
  ['cli'],
  ['routers', 'tasks'],
  ['services'],
  ['sources', 'sample'],
  ['imports', 'decoder'],
  ['repositories'],
  ['db'],
  ['core'],
]
const mobileLayers = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['services', 'stores'],
  ['theme'],
]

function downwardOnly(root, layers) {
  const folders = (names) => names.map((name) => `${root}/${name}`)
  return layers.slice(1).map((layer, index) => ({
    target: folders(layer),
    from: folders(layers.slice(0, index + 1).flat()),
    message: 'Imports run one way: see docs/architecture.md.',
  }))
}

const zones = [
  { target: 'domain/src', from: ['backend', 'mobile'] },
  { target: 'backend/src', from: 'mobile' },
  { target: 'mobile/src', from: 'backend' },
  ...downwardOnly('backend/src', backendLayers),
  ...downwardOnly('mobile/src', mobileLayers),
]

const COLOUR = String.raw`/^#[0-9a-f]{3,8}$|^(rgb|hsl)a?\(|^(white|black|gr[ae]y|red|green|blue)$/i`

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['{domain,backend,mobile}/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the root adds megabytes.',
            },
          ],
          patterns: [
            {
              regex: String.raw`^@/features/[^/]+/|^\.\./\.\./`,
              message: 'Import a feature through its index.ts, and other folders through @/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: 'Use a colour token from @/theme.' },
      ],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/{plugins,test}/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
)
