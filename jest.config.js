/** Packages that ship only ES modules, besides those that the preset already transforms. */
const ES_MODULES = ['@shopify/flash-list', 'd3-', 'internmap'];
const GESTURE_HANDLER = '<rootDir>/node_modules/react-native-gesture-handler/src';

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  const babel = (caller) => [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform, ...caller } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/jest'],
    testMatch: ['**/*.test.tsx'],
    // As in a real build, the React Compiler sees the app's own code only.
    transform: {
      '/node_modules/.*\\.m?[jt]sx?$': babel({ isNodeModule: true }),
      '\\.[jt]sx?$': babel({ supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...others],
    // Metro takes the sources. In the CommonJS build, the worklets plugin does not recognize the gestures.
    moduleNameMapper: {
      '^react-native-gesture-handler$': `${GESTURE_HANDLER}/index.ts`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER}/components/ReanimatedSwipeable`,
    },
    setupFiles: ['<rootDir>/jest/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/jest/freshPhone.js'],
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
