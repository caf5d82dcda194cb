module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'test', 'dev'],
  transform: {
    '\\.ts$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { useDefineForClassFields: false } } },
    ],
  },
  globalSetup: './test/support/globalSetup.ts',
  testTimeout: 60_000,
};
