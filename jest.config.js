const ES_MODULE_PACKAGES = [
    '@react-native',
    'react-native',
    '@react-navigation',
    '@exodus',
    '@sayem314',
    '@shopify',
    'quick-lru',
    'standard-navigation',
    'uuid',
    'fast-png',
    'iobuffer',
    'lucide-react-native',
    'marked',
];

const sharedOptions = {
    roots: ['<rootDir>/src', '<rootDir>/content', '<rootDir>/test'],
    // Without this, each use of Math goes through the sandbox's global proxy, which slows the emulator.
    sandboxInjectedGlobals: ['Math'],
    transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function defineNodeProject(displayName, directory) {
    return {...sharedOptions, displayName, testEnvironment: 'node', testMatch: [`<rootDir>/${directory}/**/*.test.js`]};
}

function defineReactNativeProject(displayName, directory) {
    return {
        ...sharedOptions,
        displayName,
        preset: '@react-native/jest-preset',
        testMatch: [`<rootDir>/${directory}/**/*.test.js`],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    };
}

module.exports = {
    testTimeout: 60000,
    projects: [
        defineNodeProject('core', 'src/core'),
        defineNodeProject('editor', 'src/editor'),
        defineNodeProject('content', 'content'),
        defineReactNativeProject('infra', 'src/infra'),
        defineReactNativeProject('app', 'src/app'),
    ],
};
