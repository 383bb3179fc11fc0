const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'mobx',
  'nanoevents',
  'uuid',
  'fflate',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [
    transformer,
    {
      ...options,
      presets: ['babel-preset-expo'],
      plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
    },
  ];
  return {
    ...preset,
    testMatch: ['**/*.test.tsx'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  };
}

module.exports = { testTimeout: 120_000, maxWorkers: 2, projects: ['ios', 'android'].map(createProject) };
