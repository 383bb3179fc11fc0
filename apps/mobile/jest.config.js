const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'lucide-react-native',
  'mobx',
  'nanoevents',
  'standard-navigation',
];

function createProject(platform) {
  const { transform, resolver: _resolver, watchPlugins: _watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    resolver: _resolver,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createProject) };
