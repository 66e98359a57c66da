/** Packages that ship only ES modules, besides those that the preset already transforms. */
const ES_MODULES = ['@shopify/flash-list', 'd3-', 'internmap'];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const babel = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/jest'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...others],
    setupFiles: ['<rootDir>/jest/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/jest/freshPhone.js'],
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
