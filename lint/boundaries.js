const MOBILE = 'apps/mobile';

/** From the top down: a layer imports only from those after it. */
const MOBILE_LAYERS = ['app', 'src/components', 'src/hooks', 'src/store', 'src/lib'];
const MOBILE_LEAVES = ['src/theme', 'src/utils', 'src/messages'];
const AREAS = ['home', 'report-form', 'reports', 'search', 'map', 'emergency', 'auth', 'admin', 'settings'];

const inMobile = (folder) => `${MOBILE}/${folder}`;
const inComponents = (folder) => inMobile(`src/components/${folder}`);

const zones = [
  { target: 'packages/domain', from: ['packages/sync', 'apps'], message: 'domain rests on nothing of ours.' },
  { target: 'packages/sync', from: 'apps', message: 'sync rests on domain alone.' },
  { target: 'apps/server', from: ['packages/sync', MOBILE], message: 'The server rests on domain alone.' },
  { target: 'apps/server/src', from: 'apps/server/stand-in', message: 'The stand-in is never shipped.' },
  { target: MOBILE, from: 'apps/server', message: 'Share the rule through domain.' },
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: inMobile(layer),
    from: MOBILE_LAYERS.slice(0, index + 1).map(inMobile),
    message: 'Imports go one way: routes, components, hooks, store, lib.',
  })),
  {
    target: MOBILE_LEAVES.map(inMobile),
    from: MOBILE_LAYERS.map(inMobile),
    message: 'The theme, utilities and messages import no layer.',
  },
  ...[...AREAS, 'shared', 'ui'].map((area) => ({
    target: inComponents(area),
    from: AREAS.filter((other) => other !== area).map(inComponents),
    message: 'Areas do not import each other; move the part to shared.',
  })),
];

const onlyImports = (allowed, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex: `^(?!(${allowed})($|/))`, message }] }],
});

const PASSED_IN = 'Time, timers and I/O are passed in.';
const pureRules = {
  'no-restricted-globals': [
    'error',
    ...['fetch', 'setTimeout', 'setInterval', 'process', 'crypto'].map((name) => ({
      name,
      message: PASSED_IN,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: PASSED_IN },
    { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PASSED_IN },
  ],
};

const LUCIDE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root brings every icon.',
};
const GLUESTACK = { group: ['@gluestack-*/*'], message: 'Keep gluestack inside components/ui.' };

/** The import rules of ARCHITECTURE.md and the house rules, for source files. */
export function boundaries(tests) {
  const rules = (files, ruleSet, ignores = []) => ({
    files,
    ignores: [...tests, ...ignores],
    rules: ruleSet,
  });
  return [
    rules(['{apps,packages}/**/*.{ts,tsx}'], {
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    }),
    rules(['packages/domain/src/**'], { ...pureRules, ...onlyImports('\\.\\.?|zod', 'domain is pure.') }),
    rules(['packages/sync/src/**'], {
      ...pureRules,
      ...onlyImports('\\.\\.?|zod|@landslide/domain', 'sync takes the platform through its ports.'),
    }),
    rules(
      ['apps/server/src/**'],
      {
        'no-restricted-properties': [
          'error',
          { object: 'process', property: 'env', message: 'Only config.ts reads the environment.' },
        ],
      },
      ['apps/server/src/config.ts'],
    ),
    rules([`${MOBILE}/{app,src}/**`], { 'no-restricted-imports': ['error', { paths: [LUCIDE_ROOT] }] }),
    rules(
      [`${MOBILE}/{app,src}/**`],
      { 'no-restricted-imports': ['error', { paths: [LUCIDE_ROOT], patterns: [GLUESTACK] }] },
      [`${inComponents('ui')}/**`, `${MOBILE}/src/theme/**`],
    ),
    rules([`${MOBILE}/src/lib/**`], {
      'no-restricted-imports': ['error', { paths: [{ name: 'react', message: 'lib has no React.' }] }],
    }),
    rules(
      [`${MOBILE}/{app,src}/**/*.{ts,tsx}`],
      {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Colours live in src/theme.',
          },
          { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Words live in src/messages.' },
        ],
      },
      [`${MOBILE}/src/theme/**`],
    ),
  ];
}
