const MODULES_PATH = '^server/src/modules';
const TEST_PATHS = ['\\.test\\.tsx?$', '^(mobile|server)/test/'];

// Lowest layer first. A module imports only itself and the layers before its own.
const MODULE_LAYERS = [
  ['users', 'metros', 'notifications', 'photos', 'idempotency', 'adminLog'],
  ['auth', 'customers', 'catalog', 'wallet', 'waitlist'],
  ['orders', 'payments'],
  ['billing', 'rewards'],
  ['planning', 'deliveries'],
  ['kitchen', 'ratings', 'support', 'audit'],
  ['accounts', 'admin'],
];

function createModulePattern(moduleNames) {
  return `${MODULES_PATH}/(${moduleNames.join('|')})/`;
}

const layerRules = MODULE_LAYERS.map((moduleNames, index) => ({
  name: `layer-${index + 1}-imports-only-lower-layers`,
  from: { path: createModulePattern(moduleNames), pathNot: TEST_PATHS },
  to: {
    path: createModulePattern(MODULE_LAYERS.slice(index).flat()),
    pathNot: `${MODULES_PATH}/$1/`,
  },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'no-unresolved-project-imports',
    comment: 'An unresolved import is invisible to every other rule.',
    from: {},
    to: { couldNotResolve: true, path: '^(\\.|@/|@noonplate/)' },
  },
  {
    name: 'no-dev-imports-in-release-code',
    from: { path: '^(contracts|mobile|server)/', pathNot: TEST_PATHS },
    to: { path: '^dev/' },
  },
  ...layerRules,
  {
    name: 'no-module-without-layer',
    comment: 'Add the module to MODULE_LAYERS.',
    from: {},
    to: {
      path: `${MODULES_PATH}/[^/]+/`,
      pathNot: createModulePattern(MODULE_LAYERS.flat()),
    },
  },
  {
    name: 'no-routes-jobs-or-http-in-modules',
    from: { path: MODULES_PATH, pathNot: TEST_PATHS },
    to: { path: '^server/src/(routes|jobs|http)/' },
  },
  {
    name: 'no-services-in-screens-or-components',
    comment: 'Screens and components reach the API through hooks.',
    from: { path: '^mobile/src/(screens|components)/', pathNot: TEST_PATHS },
    to: { path: '^mobile/src/services/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'native-adapters-only-in-entry-points',
    from: {
      pathNot: [
        '^mobile/index\\.js$',
        '^dev/native/',
        '^mobile/src/platform/native/',
        ...TEST_PATHS,
      ],
    },
    to: { path: '^mobile/src/platform/native/' },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    exclude: { path: '(^|/)(node_modules|dist|test-results)/' },
    tsPreCompilationDeps: true,
    // dependency-cruiser resolves `paths` from the working directory, so mobile/tsconfig.json is unusable.
    tsConfig: { fileName: 'tsconfig.depcruise.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
    skipAnalysisNotInRules: true,
  },
};
