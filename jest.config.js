const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@formatjs',
  'd3-',
  'internmap',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The domain rules would load a second copy from server/node_modules.
    '^zod$': require.resolve('zod'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts'],
  };
}

module.exports = {
  // The first render of a screen test also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    },
  ],
};
