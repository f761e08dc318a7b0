const ours = '^(core|backend|frontend)/';

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    { name: 'no-circle-of-files', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-circle-of-folders', severity: 'error', scope: 'folder', from: {}, to: { circular: true } },
    { name: 'core-stands-alone', severity: 'error', from: { path: '^core/' }, to: { pathNot: '^core/' } },
    {
      name: 'server-and-app-share-only-core',
      severity: 'error',
      from: { path: '^(backend|frontend)/' },
      to: { pathNot: '^($1|core)/' },
    },
    {
      name: 'the-kit-and-below-know-no-feature',
      severity: 'error',
      from: { path: '^frontend/(components/ui|store|services|hooks|constants|utils)/' },
      to: { path: '^frontend/(app|components)/', pathNot: '^frontend/components/ui/' },
    },
  ],
  options: {
    includeOnly: ours,
    exclude: '/(node_modules|dist|generated|tests|\\.\\w+)/',
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/import-aliases.cjs' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
