const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@nkzw|@gorhom|@shopify|image-dimensions|standard-navigation|direction';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/components/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/@react-native/babel-preset/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-libsodium$': 'libsodium-wrappers',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
